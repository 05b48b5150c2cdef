import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { sum } from '@lepta/domain';
import type { Block, Fact, Paper, Table } from './paper';

const MARGIN = 48;
const PADDING = 5;
const COLOURS = {
  text: '#13211D',
  secondary: '#49635B',
  primary: '#0F766E',
  rule: '#E1ECE8',
  tint: '#DDF7F1',
};
const RULED = { border: [0, 0, 1, 0] as [0, 0, 1, 0], borderColor: COLOURS.rule, padding: PADDING };

const fontFile = (weight: string): string =>
  createRequire(import.meta.filename).resolve(
    `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
  );

function write(
  pdf: PDFKit.PDFDocument,
  text: string,
  font: 'regular' | 'bold',
  size: number,
  colour: string = COLOURS.text,
): void {
  pdf.font(font).fontSize(size).fillColor(colour).text(text, MARGIN, undefined, { lineGap: 2 }).moveDown(0.4);
}

function drawFacts(pdf: PDFKit.PDFDocument, facts: Fact[]): void {
  pdf
    .font('regular')
    .fontSize(10)
    .table({
      defaultStyle: { ...RULED, textColor: COLOURS.text },
      columnStyles: [{ width: 220, textColor: COLOURS.secondary }, '*'],
      data: facts,
    });
}

/** PDFKit's own tables cannot repeat their headings on each page. */
function drawTable(pdf: PDFKit.PDFDocument, { columns, rows, endsInTotal }: Table): void {
  const whole = pdf.page.width - 2 * MARGIN;
  const rest = whole - sum(columns.map(({ width }) => (width === '*' ? 0 : width)));
  const widths = columns.map(({ width }) => (width === '*' ? rest : width));
  const boxes = widths.map((width, index) => ({
    left: MARGIN + sum(widths.slice(0, index)) + PADDING,
    box: { width: width - 2 * PADDING, align: columns[index]?.align },
  }));
  const heightOf = (cells: string[]): number =>
    2 * PADDING + Math.max(...boxes.map(({ box }, index) => pdf.heightOfString(cells[index] ?? '', box)));

  function drawRow(cells: string[], height: number): void {
    const top = pdf.y;
    boxes.forEach(({ left, box }, index) => pdf.text(cells[index] ?? '', left, top + PADDING, box));
    pdf.y = top + height;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + whole, pdf.y)
      .stroke();
  }

  pdf.font('regular').fontSize(9);
  const titles = columns.map(({ title }) => title);
  const titlesHeight = heightOf(titles);
  rows.forEach((cells, index) => {
    const font = endsInTotal && index === rows.length - 1 ? 'bold' : 'regular';
    pdf.font(font);
    const height = heightOf(cells);
    const overflows = pdf.y + (index === 0 ? titlesHeight : 0) + height > pdf.page.maxY();
    if (overflows) pdf.addPage();
    if (overflows || index === 0) {
      pdf.rect(MARGIN, pdf.y, whole, titlesHeight).fill(COLOURS.tint);
      pdf.font('regular').fillColor(COLOURS.text).strokeColor(COLOURS.rule);
      drawRow(titles, titlesHeight);
    }
    pdf.font(font);
    drawRow(cells, height);
  });
  pdf.x = MARGIN;
}

/** Keeps a heading on the page of what follows it. */
function writeHeading(pdf: PDFKit.PDFDocument, text: string, size: number): void {
  if (pdf.y > pdf.page.maxY() - 70) pdf.addPage();
  write(pdf, text, 'bold', size);
}

/** A generous guess, with the heading and a table's titles. */
function roomFor(block: Block): number {
  if ('table' in block) return 70 + 22 * block.table.rows.length;
  return 30 + 36 * ('facts' in block ? block.facts : block.clauses).length;
}

function drawBlock(pdf: PDFKit.PDFDocument, block: Block): void {
  if ('table' in block && block.table.rows.length === 0) return;
  pdf.moveDown();
  if (block.unbroken && pdf.y + roomFor(block) > pdf.page.maxY()) pdf.addPage();
  if (block.heading) writeHeading(pdf, block.heading, 12);
  if ('facts' in block) return drawFacts(pdf, block.facts);
  if ('table' in block) return drawTable(pdf, block.table);
  block.clauses.forEach(([heading, text], index) => {
    writeHeading(pdf, `${index + 1}. ${heading}`, 10);
    write(pdf, text, 'regular', 10);
    pdf.moveDown(0.5);
  });
}

export async function toPdf(paper: Paper, brand: string, footer: string): Promise<Buffer> {
  // Loaded here, since every function shares one bundle and only this one needs it.
  const { default: PDFDocument } = await import('pdfkit');
  const regular = fontFile('400Regular');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: regular,
    bufferPages: true,
    info: { Title: paper.title },
  });
  pdf.registerFont('regular', regular).registerFont('bold', fontFile('600SemiBold'));

  write(pdf, brand, 'bold', 14, COLOURS.primary);
  write(pdf, paper.title, 'bold', 18);
  write(pdf, paper.subtitle, 'regular', 10, COLOURS.secondary);
  for (const block of paper.blocks) drawBlock(pdf, block);

  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    pdf.font('regular').fontSize(8).fillColor(COLOURS.secondary);
    pdf.text(`${page + 1} / ${count} · ${footer}`, MARGIN, pdf.page.height - 32, { lineBreak: false });
  }
  pdf.end();
  return buffer(pdf);
}
