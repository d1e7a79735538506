const SIZES = [
  ['tshirt', 490, 660, 0, 280, 330],
  ['tshirt', 520, 700, 0, 280, 330],
  ['tshirt', 610, 820, 0, 280, 330],
  ['tote', 200, 260, 0, 150, 200],
  ['tote', 260, 330, 0, 200, 260],
  ['tote', 330, 390, 0, 250, 300],
  ['tote', 380, 460, 0, 280, 330],
  ['tote', 300, 200, 100, 160, 100],
  ['tote', 350, 300, 90, 220, 180],
  ['tote', 360, 370, 110, 240, 250],
  ['tote', 440, 380, 130, 280, 250],
  ['tote', 480, 400, 150, 300, 250],
  ['tattoo', 50, 50, 0, 50, 50],
  ['tattoo', 75, 75, 0, 75, 75],
  ['tattoo', 100, 148, 0, 100, 148],
  ['tattoo', 210, 297, 0, 210, 297],
  ['polybag', 250, 400, 0, 190, 250],
  ['polybag', 300, 450, 0, 240, 300],
];

export const APPEARANCES = SIZES.map(([type, w, h, d, printWidth, printHeight]) => ({
  type,
  bodyMm: { w, h, d },
  printAreaMm: { w: printWidth, h: printHeight },
  color: '#00C000',
}));
