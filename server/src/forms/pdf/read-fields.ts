import { AnnotationFlags, PDFDocument, PDFName, type PDFField, type PDFObject } from '@cantoo/pdf-lib';
import { MAX_FORM_FIELDS, MAX_PDF_PAGES } from '@hypno/contract/forms/limits';
import type { FormField } from '@hypno/contract/forms/templates';
import { fieldShape, textOf } from './field-shape';
import { fieldLabel } from './labels';
import { asShown, inReadingOrder, type Placed } from './reading-order';

export type PdfReading = { pageCount: number; fields: FormField[] } | { refusal: string };

const LONGEST_NAME = 1000;

type PagesByAnnotation = Map<PDFObject | undefined, { number: number; rotation: number }>;

/** A widget's own link to its page is optional, so the pages' lists of annotations are read instead. */
function pagesByAnnotation(pdf: PDFDocument): PagesByAnnotation {
  return new Map(
    pdf.getPages().flatMap((page, index) => {
      const place = { number: index + 1, rotation: page.getRotation().angle };
      return (page.node.Annots()?.asArray() ?? []).map(
        (entry) => [pdf.context.lookup(entry), place] as const,
      );
    }),
  );
}

/** Where a reader first meets the field. A hidden field is nowhere. */
function firstPlace(field: PDFField, pages: PagesByAnnotation): Placed | undefined {
  const places = field.acroField.getWidgets().flatMap((widget) => {
    const page = pages.get(widget.dict);
    if (!page || widget.hasFlag(AnnotationFlags.Hidden)) return [];
    return [{ page: page.number, ...asShown(widget.getRectangle(), page.rotation) }];
  });
  return inReadingOrder(places)[0];
}

function tooltipOf({ acroField }: PDFField): string | undefined {
  const tooltips = [acroField, ...acroField.getWidgets()].map(({ dict }) =>
    textOf(dict.lookup(PDFName.of('TU'))),
  );
  return tooltips.find(Boolean);
}

function fillableFields(pdf: PDFDocument): FormField[] {
  const pages = pagesByAnnotation(pdf);
  const placed = pdf
    .getForm()
    .getFields()
    .flatMap((field) => {
      const [shape, place] = [fieldShape(field), firstPlace(field, pages)];
      return shape && place && !field.isReadOnly() ? [{ ...place, field, shape }] : [];
    });

  const timesSeen = new Map<string, number>();
  return inReadingOrder(placed).map(({ field, shape, page }) => {
    const name = field
      .getName()
      .replace(/\p{Cc}/gu, '')
      .slice(0, LONGEST_NAME)
      .toWellFormed();
    const count = (timesSeen.get(name) ?? 0) + 1;
    timesSeen.set(name, count);
    const key = name && count === 1 ? name : `${name} (${count})`;
    return { key, label: fieldLabel(name, tooltipOf(field)), required: field.isRequired(), page, ...shape };
  });
}

async function readOpenable(bytes: Uint8Array): Promise<PdfReading> {
  // The empty password opens every PDF that only restricts printing or editing.
  const pdf = await PDFDocument.load(bytes, { password: '', preserveXFA: true, updateMetadata: false });
  const pageCount = pdf.getPageCount();
  if (pageCount === 0) return { refusal: 'This PDF has no pages.' };
  if (pageCount > MAX_PDF_PAGES) {
    return { refusal: `This PDF has ${pageCount} pages. A form can have up to ${MAX_PDF_PAGES}.` };
  }
  const fields = fillableFields(pdf);
  if (fields.length > MAX_FORM_FIELDS) {
    return {
      refusal: `This PDF has ${fields.length.toLocaleString('en')} fields. A form can have up to 1,000.`,
    };
  }
  return { pageCount, fields };
}

const DAMAGED = 'This PDF is damaged or cut short. Save it again and upload the new copy.';

export async function readPdfFields(bytes: Uint8Array): Promise<PdfReading> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (!file.subarray(0, 1024).includes('%PDF-')) {
    return { refusal: 'This file is not a PDF. Save or export the form as a PDF, then upload that.' };
  }
  // pdf-lib would read what is left of a cut file, and the form would silently lack its last fields.
  if (file.lastIndexOf('%%EOF') < file.lastIndexOf('endobj')) return { refusal: DAMAGED };
  try {
    return await readOpenable(bytes);
  } catch (error) {
    const locked = error instanceof Error && /password/i.test(error.message);
    return {
      refusal: locked ? 'This PDF needs a password to open. Upload a copy saved without one.' : DAMAGED,
    };
  }
}
