import { isUtf8 } from 'node:buffer';
import {
  PDFCheckBox,
  PDFDict,
  PDFDropdown,
  PDFHexString,
  PDFName,
  PDFOptionList,
  PDFRadioGroup,
  PDFRawStream,
  PDFSignature,
  PDFString,
  PDFTextField,
  decodePDFRawStream,
  type PDFField,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { MAX_FIELD_OPTIONS } from '@hypno/contract/forms/limits';
import type { FormField } from '@hypno/contract/forms/templates';
import { oneLine } from './labels';

type FieldShape = Pick<FormField, 'type' | 'options' | 'multiple' | 'datePart'>;

export function textOf(value: PDFObject | undefined): string | undefined {
  if (value instanceof PDFString || value instanceof PDFHexString) return value.decodeText();
  if (value instanceof PDFRawStream)
    return Buffer.from(decodePDFRawStream(value).decode()).toString('latin1');
  return undefined;
}

/** pdf-lib leaves lower-case #xx escapes in a name, and reads its bytes as Latin-1 even when they are UTF-8. */
function nameText(name: PDFName): string {
  const unescaped = name
    .decodeText()
    .replace(/#([\da-f]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const bytes = Buffer.from(unescaped, 'latin1');
  return isUtf8(bytes) ? bytes.toString() : unescaped;
}

function distinct(options: string[]): string[] {
  return [...new Set(options.map(oneLine))].filter(Boolean).slice(0, MAX_FIELD_OPTIONS);
}

function buttonOptions({ acroField }: PDFRadioGroup | PDFCheckBox): string[] {
  const exported = acroField.getExportValues()?.map((value) => value.decodeText());
  return distinct(
    exported ??
      acroField
        .getWidgets()
        .flatMap((widget) => widget.getOnValue() ?? [])
        .map(nameText),
  );
}

/** A PDF has no date type. A text field is a date when its format script is one of Acrobat's date formats. */
function textShape({ acroField }: PDFTextField): FieldShape {
  const script = [acroField, ...acroField.getWidgets()]
    .map(({ dict }) => dict.lookupMaybe(PDFName.of('AA'), PDFDict)?.lookupMaybe(PDFName.of('F'), PDFDict))
    .map((action) => textOf(action?.lookup(PDFName.of('JS'))))
    .find((source) => source?.includes('AFDate_Format'));
  if (!script) return { type: 'text' };

  const pattern = /AFDate_FormatEx\s*\(\s*["']([^"']*)/.exec(script)?.[1] ?? 'dmy';
  const parts = (['day', 'month', 'year'] as const).filter((part) => pattern.includes(part.charAt(0)));
  if (parts.length === 3) return { type: 'date' };
  return parts.length === 1 ? { type: 'date', datePart: parts[0] } : { type: 'text' };
}

/** What kind of answer a field takes. A push button takes none. */
export function fieldShape(field: PDFField): FieldShape | undefined {
  if (field instanceof PDFTextField) return textShape(field);
  if (field instanceof PDFSignature) return { type: 'signature' };
  if (field instanceof PDFRadioGroup) return { type: 'choice', options: buttonOptions(field) };
  if (field instanceof PDFDropdown || field instanceof PDFOptionList) {
    return {
      type: 'choice',
      options: distinct(field.getOptions()),
      ...(field.isMultiselect() && { multiple: true }),
    };
  }
  if (field instanceof PDFCheckBox) {
    const options = buttonOptions(field);
    return { type: 'checkbox', ...(options.length > 1 && { options }) };
  }
  return undefined;
}
