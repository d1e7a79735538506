import type { Language } from '@surimono/contracts/fields';
import { formatGoodsLabel } from '@surimono/contracts/lineItems';
import type { Order } from '@surimono/contracts/orders';
import { formatCardSummary } from '@surimono/contracts/payments';
import { calculateIncludedTax, formatJpy } from '@surimono/contracts/pricing';
import type { Seller } from '@surimono/contracts/seller';
import { FONT_DIRECTORY } from '@surimono/fonts/node';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { RECEIPT_TRANSLATIONS } from './translations';

interface ReceiptInput {
  order: Order;
  addressee: string;
  seller: Seller;
  language: Language;
}

type Pdf = PDFKit.PDFDocument;

/* Lengths are in points. The columns span the A4 page between its margins. */
const MARGIN = 56;
const COLUMN_WIDTHS = [253, 80, 60, 90];
const CONTENT_WIDTH = COLUMN_WIDTHS.reduce((sum, width) => sum + width);
const ROW_GAP = 7;

const TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: '#141316' },
  brand: { font: 'bold', size: 12, color: '#D41F6B' },
  heading: { font: 'regular', size: 15, color: '#141316' },
  body: { font: 'regular', size: 10, color: '#141316' },
  strong: { font: 'bold', size: 10, color: '#141316' },
  muted: { font: 'regular', size: 9, color: '#5B5A60' },
};
type TextStyle = keyof typeof TEXT_STYLES;

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size, color } = TEXT_STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

function writeParagraph(pdf: Pdf, style: TextStyle, text: string, gapAfter = 0) {
  applyStyle(pdf, style).text(text, MARGIN, pdf.y, { width: CONTENT_WIDTH });
  pdf.y += gapAfter;
}

function drawRule(pdf: Pdf) {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke('#C9C7C4');
  pdf.y += ROW_GAP;
}

/** Writes one table row, on a new page if it does not fit. Only the first cell is left-aligned. */
function writeRow(pdf: Pdf, style: TextStyle, cells: string[], widths = COLUMN_WIDTHS) {
  applyStyle(pdf, style);
  const height = Math.max(
    ...cells.map((cell, index) => pdf.heightOfString(cell, { width: widths[index] })),
  );
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
  const top = pdf.y;
  let left = MARGIN;
  widths.forEach((width, index) => {
    pdf.text(cells[index] ?? '', left, top, { width, align: index === 0 ? 'left' : 'right' });
    left += width;
  });
  pdf.y = top + height + ROW_GAP;
}

function writeAmount(pdf: Pdf, style: TextStyle, label: string, amountJpy: number) {
  writeRow(pdf, style, ['', label, formatJpy(amountJpy)], [CONTENT_WIDTH - 290, 200, 90]);
}

function writeHeader(pdf: Pdf, { order, addressee, language }: ReceiptInput) {
  const text = RECEIPT_TRANSLATIONS[language];
  const { createdAt: paidAt } = order.events.find(event => event.status === 'paid') ?? order;
  const paymentDate = new Date(paidAt).toLocaleDateString(text.locale, {
    dateStyle: 'long',
    timeZone: 'Asia/Tokyo',
  });
  const paymentMethod = [text.creditCard, order.card && formatCardSummary(order.card)].join(' ');

  writeParagraph(pdf, 'brand', 'Surimono');
  writeParagraph(pdf, 'title', text.title, 8);
  writeParagraph(pdf, 'muted', `${text.orderNumber}: ${order.orderNumber}`);
  writeParagraph(pdf, 'muted', `${text.paymentDate}: ${paymentDate}`);
  writeParagraph(pdf, 'muted', `${text.paymentMethod}: ${paymentMethod}`, 28);
  writeParagraph(pdf, 'heading', text.formatAddressee(addressee), 4);
  drawRule(pdf);
  writeParagraph(pdf, 'title', formatJpy(order.totalJpy));
  writeParagraph(pdf, 'body', text.acknowledgement, 28);
}

function writeItems(pdf: Pdf, { order, language }: ReceiptInput) {
  const text = RECEIPT_TRANSLATIONS[language];
  const taxJpy = calculateIncludedTax(order.totalJpy);

  writeRow(pdf, 'muted', text.columns);
  drawRule(pdf);
  for (const item of order.items) {
    writeRow(pdf, 'body', [
      formatGoodsLabel(item, language),
      formatJpy(item.unitPriceJpy),
      String(item.quantity),
      formatJpy(item.lineTotalJpy),
    ]);
  }
  drawRule(pdf);
  writeAmount(pdf, 'body', text.subtotal, order.subtotalJpy);
  writeAmount(pdf, 'body', text.shipping, order.shippingJpy);
  writeAmount(pdf, 'strong', text.total, order.totalJpy);
  drawRule(pdf);
  writeAmount(pdf, 'muted', text.taxableAmount, order.totalJpy - taxJpy);
  writeAmount(pdf, 'muted', text.tax, taxJpy);
  pdf.y += 28;
}

function writeSeller(pdf: Pdf, { seller, language }: ReceiptInput) {
  writeParagraph(pdf, 'strong', seller.name, 2);
  writeParagraph(pdf, 'muted', [seller.address, seller.phone, seller.email].join('\n'));
  if (seller.invoiceRegistrationNumber) {
    const label = RECEIPT_TRANSLATIONS[language].registrationNumber;
    writeParagraph(pdf, 'muted', `${label}: ${seller.invoiceRegistrationNumber}`);
  }
}

/** Renders an A4 receipt with the entries of a qualified invoice (適格請求書). */
export function renderReceipt(input: ReceiptInput): Promise<Uint8Array> {
  const { order, seller, language } = input;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: language,
    info: {
      Title: `${RECEIPT_TRANSLATIONS[language].title} ${order.orderNumber}`,
      Author: seller.name,
    },
  });
  pdf.registerFont('regular', path.join(FONT_DIRECTORY, 'noto-sans-jp-400.ttf'));
  pdf.registerFont('bold', path.join(FONT_DIRECTORY, 'noto-sans-jp-700.ttf'));
  writeHeader(pdf, input);
  writeItems(pdf, input);
  writeSeller(pdf, input);
  pdf.end();
  return buffer(pdf);
}
