/* The collage's drawings, as SVG fragments. Each is centered on the origin, about 100 units across. */

export const INK = {
  magenta: '#D41F6B',
  pink: '#FFB8D2',
  vermilion: '#F2542D',
  yellow: '#FFC93C',
  cream: '#FFF3DC',
  green: '#1FA97A',
  mint: '#A8E6CF',
  sky: '#9AD4F5',
  blue: '#2456C4',
  navy: '#1B2150',
  white: '#FFFFFF',
};

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function repeatRadially(count: number, shape: string): string {
  return repeatShape(
    count,
    index => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`,
  );
}

export function positionShape(x: number, y: number, scale: number, shape: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function fillPath(data: string, color: string): string {
  return `<path d="${data}" fill="${color}"/>`;
}

function strokePath(data: string, color: string, width: number): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawMountain(): string {
  return [
    drawCircle(18, -28, 26, INK.vermilion),
    fillPath('M-84 72Q-32 34-13-18H13Q32 34 84 72Z', INK.blue),
    fillPath('M-13-18H13Q18-5 24 5L14 0 8 11 0 1-8 11-14 0-24 5Q-18-5-13-18Z', INK.white),
    strokePath('M-60-34H-26M-46-25H-34M24 26H62M12 35H44', INK.pink, 8),
  ].join('');
}

function drawBurst(outerColor: string, innerColor: string): string {
  const rayCount = 18;
  const drawRays = (innerRadius: number, outerRadius: number, phase: number) =>
    repeatShape(rayCount, index => {
      const angle = ((index + phase) * 2 * Math.PI) / rayCount;
      const getPoint = (radius: number) =>
        [Math.cos(angle), Math.sin(angle)].map(value => (value * radius).toFixed(1)).join(' ');
      return `M${getPoint(innerRadius)}L${getPoint(outerRadius)}`;
    });
  return [
    strokePath(drawRays(22, 36, 0), outerColor, 2.6),
    strokePath(drawRays(8, 18, 0.5), innerColor, 1.8),
    strokePath(drawRays(41, 41.4, 0.5), INK.cream, 3),
  ].join('');
}

export function drawFireworks(): string {
  return [
    positionShape(-10, -22, 0.92, drawBurst(INK.yellow, INK.pink)),
    positionShape(29, 36, 0.56, drawBurst(INK.pink, INK.white)),
    positionShape(-28, 46, 0.4, drawBurst(INK.mint, INK.yellow)),
  ].join('');
}

export function drawCat(furColor: string): string {
  const half = [
    fillPath('M0-24H10L32-42Q37-44 38-38L41-10C52 22 30 38-1 38V-24Z', furColor),
    fillPath('M19-22L32-33 34-14Z', INK.pink),
    `<ellipse cx="18" cy="3" rx="10" ry="9" fill="${INK.yellow}"/>`,
    `<ellipse cx="17" cy="3" rx="3.4" ry="7" fill="${INK.navy}"/>`,
    strokePath('M0 18Q3 26 9 22M24 18L39 16M23 23L35 25', INK.cream, 1.6),
  ].join('');
  return `${half}<g transform="scale(-1 1)">${half}</g>${fillPath('M-5 13H5L0 19Z', INK.pink)}`;
}

export function drawCreamSoda(): string {
  return [
    strokePath('M10-14L20-46 31-50', INK.magenta, 3.5),
    drawCircle(-3, -22, 18, INK.white),
    fillPath('M-25-19H25L20 22Q18 35 3 37V44L16 48V51H-16V48L-3 44V37Q-18 35-20 22Z', INK.green),
    fillPath('M-16-9L-3-12 0 1-13 4ZM3 3L15 6 12 18 0 15Z', INK.mint),
    strokePath('M-11 14h.1M-5 25h.1M8 26h.1M13-7h.1', INK.white, 3.4),
    strokePath('M-17-36Q-18-46-10-51', INK.green, 1.6),
    drawCircle(-18, -31, 7, INK.magenta),
  ].join('');
}

export function drawWaves(): string {
  const radius = 28;
  const arcs = [26, 19, 12, 5]
    .map(size => `M${-size} 0a${size} ${size} 0 0 1 ${size * 2} 0`)
    .join('');
  return repeatShape(11, row =>
    repeatShape(3 - (row % 2), column => {
      const color = (row * 2 + column) % 7 === 3 ? INK.magenta : INK.blue;
      const wave = drawCircle(0, 0, radius, color) + strokePath(arcs, INK.cream, 2);
      return positionShape(
        (column * 2 - 2 + (row % 2)) * radius,
        -58 + (row * radius) / 2,
        1,
        wave,
      );
    }),
  );
}

export function drawCamellia(petalColor: string): string {
  return [
    repeatRadially(2, fillPath('M14-14Q20-48 48-44Q50-16 14-14Z', INK.green)),
    repeatRadially(5, drawCircle(0, -18, 19, petalColor)),
    drawCircle(0, 0, 7, INK.yellow),
    repeatRadially(5, strokePath('M0-12h.1M0 12h.1', INK.yellow, 4)),
  ].join('');
}

export function drawCamellias(): string {
  return [
    positionShape(-22, -36, 0.7, drawCamellia(INK.magenta)),
    positionShape(32, 4, 0.56, drawCamellia(INK.white)),
    positionShape(-20, 42, 0.62, drawCamellia(INK.vermilion)),
  ].join('');
}

export function drawGoldfish(): string {
  const fish = [
    fillPath('M0 10C-34 16-34 52-14 50Q-4 48 0 36Q4 48 14 50C34 52 34 16 0 10Z', INK.white),
    fillPath('M0-22L-30-8Q-24 4 0-8Q24 4 30-8Z', INK.white),
    fillPath(
      'M0-46C24-44 20-4 3 18Q16 26 14 40Q4 36 0 26Q-4 36-14 40Q-16 26-3 18C-20-4-24-44 0-46Z',
      INK.vermilion,
    ),
    strokePath('M-11-33h.1M11-33h.1', INK.navy, 6),
    strokePath('M-8-18q4 5 8 0q4 5 8 0M-4-9q4 5 8 0', INK.cream, 1.5),
  ].join('');
  const ripples = 'M-48-44a14 14 0 1 0 0-.1M-40-44a6 6 0 1 0 0-.1M26 46a10 10 0 1 0 0-.1';
  return `${strokePath(ripples, INK.white, 1.5)}<g transform="rotate(32)">${fish}</g>`;
}

export function drawRiceBall(): string {
  return [
    repeatRadially(12, fillPath('M0 0L-14-100H14Z', INK.vermilion)),
    fillPath(
      'M-14-30Q0-48 14-30Q30-10 39 14Q44 36 22 36H-22Q-44 36-39 14Q-30-10-14-30Z',
      INK.white,
    ),
    fillPath('M-14 16H14V36H-14Z', INK.navy),
    strokePath('M-11-5h.1M11-5h.1', INK.navy, 5),
    strokePath('M-4 1q4 5 8 0', INK.navy, 2),
    strokePath('M-22 4h3M19 4h3', INK.pink, 7),
  ].join('');
}
