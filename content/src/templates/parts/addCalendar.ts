import type { Box } from '../canvas/canvasTypes';
import type { TemplateCanvas } from '../canvas/TemplateCanvas';

const YEAR = 2027;
const WEEKDAY_NAMES = [...'日月火水木金土'];

interface CalendarOptions {
  /** 1 is January. */
  month: number;
  fontId: string;
  textColor: string;
  sundayColor: string;
  marks?: { days: readonly number[]; color: string };
}

/** Adds a month of 2027 as one text layer per weekday, under a row of weekday names. */
export function addCalendar(
  canvas: TemplateCanvas,
  [x, y, w, h]: Box,
  { month, fontId, textColor, sundayColor, marks }: CalendarOptions,
): void {
  const firstWeekday = new Date(Date.UTC(YEAR, month - 1, 1)).getUTCDay();
  const dayCount = new Date(Date.UTC(YEAR, month, 0)).getUTCDate();
  const weekCount = Math.ceil((firstWeekday + dayCount) / 7);
  const cellWidth = w / 7;
  const cellHeight = h / (weekCount + 1);
  marks?.days.forEach(day => {
    const cellIndex = firstWeekday + day - 1;
    const centerX = x + ((cellIndex % 7) + 0.5) * cellWidth;
    const centerY = y + (Math.floor(cellIndex / 7) + 1.5) * cellHeight;
    canvas.addCircle([centerX, centerY, cellHeight * 0.43], marks.color);
  });
  const lineHeight = 2.3;
  WEEKDAY_NAMES.forEach((name, weekday) => {
    const days = Array.from(
      { length: weekCount },
      (_, week) => week * 7 + weekday - firstWeekday + 1,
    ).filter(day => day <= dayCount);
    const lines = [name, ...days.map(day => (day < 1 ? '' : day))];
    canvas.addText(
      lines.join('\n'),
      [x + weekday * cellWidth, y, cellWidth, lines.length * cellHeight],
      fontId,
      weekday === 0 ? sundayColor : textColor,
      { fontSize: cellHeight / lineHeight, lineHeight },
    );
  });
}
