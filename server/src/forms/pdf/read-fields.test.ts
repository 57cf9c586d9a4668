import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  degrees,
  type PDFField,
  type PDFForm,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';
import { fieldLabel } from './labels';
import { readPdfFields } from './read-fields';

async function makePdf(build: (form: PDFForm, page: PDFPage, pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.create();
  build(pdf.getForm(), pdf.addPage(), pdf);
  return pdf.save({ updateFieldAppearances: false });
}

async function fieldsOf(build: Parameters<typeof makePdf>[0]) {
  const reading = await readPdfFields(await makePdf(build));
  if ('refusal' in reading) throw new Error(reading.refusal);
  return reading.fields;
}

const at = (x: number, y: number) => ({ x, y, width: 60, height: 14 });

function formatAs({ acroField }: PDFField, pattern: string) {
  const action = { F: { S: 'JavaScript', JS: PDFString.of(`AFDate_FormatEx\\("${pattern}"\\);`) } };
  acroField.dict.set(PDFName.of('AA'), acroField.dict.context.obj(action));
}

it('reads each kind of field with its label, choices, flag and page, in reading order', async () => {
  const fields = await fieldsOf((form, page, pdf) => {
    const signature = form.createTextField('signed');
    signature.addToPage(pdf.addPage(), at(50, 800));
    signature.acroField.dict.set(PDFName.of('FT'), PDFName.of('Sig'));
    const born = form.createTextField('dateOfBirth');
    born.addToPage(page, at(300, 703));
    formatAs(born, 'mm/dd/yyyy');
    const name = form.createTextField('f1');
    name.addToPage(page, at(50, 700));
    name.enableRequired();
    name.acroField.dict.set(PDFName.of('TU'), PDFHexString.fromText("Ім'я"));
    const since = form.createTextField('since');
    since.addToPage(page, at(50, 650));
    formatAs(since, 'yyyy');
    const sleep = form.createRadioGroup('sleep');
    sleep.addOptionToPage('Well', page, at(50, 600));
    sleep.addOptionToPage('Badly', page, at(150, 600));
    const goals = form.createOptionList('goals');
    goals.addOptions(['Calm', 'Focus']);
    goals.enableMultiselect();
    goals.addToPage(page, at(50, 500));
    form.createCheckBox('i_agree').addToPage(page, at(50, 400));
    form.createButton('print').addToPage('Print', page, at(50, 300));
    form.createTextField('hidden').addToPage(page, { ...at(50, 200), hidden: true });
    const fixed = form.createTextField('fixed');
    fixed.addToPage(page, at(50, 100));
    fixed.enableReadOnly();
  });

  expect(fields).toMatchObject([
    { key: 'f1', label: "Ім'я", type: 'text', required: true, page: 1 },
    { label: 'Date of birth', type: 'date', required: false },
    { label: 'Since', type: 'date', datePart: 'year' },
    { label: 'Sleep', type: 'choice', options: ['Well', 'Badly'] },
    { label: 'Goals', type: 'choice', options: ['Calm', 'Focus'], multiple: true },
    { label: 'I agree', type: 'checkbox' },
    { label: 'Signed', type: 'signature', page: 2 },
  ]);
});

it('decodes choices that are stored as escaped UTF-8 names', async () => {
  const [field] = await fieldsOf((form, page) => {
    const group = form.createRadioGroup('answer');
    group.addOptionToPage('any', page, at(50, 600));
    group.acroField.dict.delete(PDFName.of('Opt'));
    group.acroField.getWidgets()[0]!.setNormalAppearance(page.doc.context.obj({ '#d1#82#d0#b0#d0#ba': {} }));
  });
  expect(field?.options).toEqual(['так']);
});

it('follows a page that is turned on its side', async () => {
  const fields = await fieldsOf((form, page) => {
    page.setRotation(degrees(90));
    form.createTextField('second').addToPage(page, at(300, 700));
    form.createTextField('first').addToPage(page, at(50, 100));
  });
  expect(fields.map(({ key }) => key)).toEqual(['first', 'second']);
});

it('opens a PDF that only has an owner password, and one with no fields', async () => {
  const restricted = await fieldsOf((form, page, pdf) => {
    form.createTextField('name').addToPage(page, at(50, 700));
    pdf.encrypt({ ownerPassword: 'owner' });
  });
  expect(restricted).toMatchObject([{ key: 'name' }]);
  expect(await fieldsOf(() => {})).toEqual([]);
});

it.each([
  [
    'needs a password',
    () => makePdf((_form, _page, pdf) => pdf.encrypt({ ownerPassword: 'a', userPassword: 'b' })),
  ],
  ['is not a PDF', async () => Buffer.from('Name: ____')],
  ['is not a PDF', async () => Buffer.alloc(0)],
  ['cut short', async () => (await makePdf(() => {})).slice(0, -40)],
  ['has 101 pages', () => makePdf((_form, _page, pdf) => Array.from({ length: 100 }, () => pdf.addPage()))],
])('says that a file %s', async (words, make) => {
  expect(await readPdfFields(await make())).toEqual({ refusal: expect.stringContaining(words) });
});

it.each([
  ['form[0].page1[0].firstName_2[0]', undefined, 'First name 2'],
  ['Asthma.0.0', '', 'Asthma'],
  ['Seen by Dr. Lee', undefined, 'Seen by Dr. Lee'],
  ['birthday', 'dd.mm.yyyy', 'Birthday'],
  ['undefined_2', 'undefined', 'Unlabelled field'],
])('labels %s with the tooltip %s as %s', (name, tooltip, label) => {
  expect(fieldLabel(name, tooltip)).toBe(label);
});
