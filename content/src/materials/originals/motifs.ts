import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRegularPolygon,
  drawRing,
  drawStar,
  drawTaperedLine,
  repeatAlongPath,
} from '../../drawing/primitives';
import { repeatShape, type Shape } from '../../drawing/shape';

// Motifs that several drawings share. Each is about 200 units wide and centered on the origin,
// except petals and leaves, which grow 100 units upwards from it.

export function drawSakuraPetal(): Shape {
  return drawPath('M0 0C20-18 37-42 33-66C31-82 21-94 11-100L0-86Z').mirrorX();
}

export function drawStamens(count: number, length: number): Shape {
  const stamen = drawLine(`M0 0V${-length}`, 2.6).add(drawCircle(4.2, 0, -length));
  return stamen
    .add(stamen.scale(0.72).rotate(180 / count))
    .repeatRadially(count)
    .add(drawCircle(9));
}

export function drawSakura(): Shape {
  return drawSakuraPetal().repeatRadially(5).subtract(drawStamens(5, 40));
}

export function drawPlumSilhouette(): Shape {
  return drawCircle(42, 0, -57).repeatRadially(5).add(drawCircle(40));
}

export function drawPlumBlossom(): Shape {
  return drawPlumSilhouette().subtract(drawStamens(5, 46));
}

export function drawLeaf(halfWidth = 22): Shape {
  return drawPath(`M0 0C${halfWidth * 1.4}-22 ${halfWidth * 1.2}-66 0-100Z`).mirrorX();
}

export function drawMapleLeaf(): Shape {
  const repeatLobes = (lobe: Shape) =>
    repeatShape(7, index =>
      lobe.moveTo(0, 25, 1.1 - Math.abs(index - 3) ** 2.4 * 0.036, (index - 3) * 45),
    );
  return repeatLobes(drawPath('M0 6C12-10 24-36 21-52C18-70 6-80 0-100Z').mirrorX())
    .subtract(repeatLobes(drawTaperedLine('M0-6V-70', 1.5)))
    .add(drawLine('M0 25Q0 65 10 92', 4));
}

export const HEART_HALF_PATH = 'M0-48C14-96 100-96 100-28C100 22 40 58 0 92';

export function drawHeart(): Shape {
  return drawPath(HEART_HALF_PATH).mirrorX();
}

export function drawSparkle(): Shape {
  return drawPath('M0 0V-100C6-34 22-8 76 0Z').mirrorX().mirrorY();
}

export function drawCrescent(): Shape {
  return drawCircle(100).subtract(drawCircle(84, 42, -26));
}

export function drawCloud(): Shape {
  return drawRect(200, 64, 32)
    .translate(0, 28)
    .add(drawCircle(50, 14, -10), drawCircle(32, -44, 0));
}

export function drawLightning(): Shape {
  return drawPath('M-8-100H48L14-26H58L-38 100L-12 10H-56Z');
}

export function drawArch(): Shape {
  return drawPath('M-72 100V-28A72 72 0 0 1 72-28V100Z');
}

export function drawQuatrefoil(): Shape {
  return drawCircle(52, 0, -48).repeatRadially(4);
}

export function drawShield(): Shape {
  return drawPath('M0-100C25-84 52-78 82-78V-5C82 48 42 82 0 102Z').mirrorX();
}

/** Draws yukiwa, the traditional six-notched snow crystal. */
export function drawSnowRing(): Shape {
  const notch = drawCircle(8, 0, -82).add(drawRect(7, 30).translate(0, -96));
  return drawCircle(62, 0, -40)
    .rotate(30)
    .repeatRadially(6)
    .subtract(notch.repeatRadially(6))
    .roundCorners(4);
}

export function drawSnowflake(): Shape {
  const arm = drawLine('M0 0V-96M-17-86L0-70L17-86M-25-66L0-44L25-66', 7);
  return arm
    .repeatRadially(6)
    .add(drawStar(6, 34, 20).rotate(30))
    .subtract(drawRegularPolygon(6, 11));
}

export function drawPlover(): Shape {
  const body = drawPath(
    'M74-18C70-48 42-58 20-48C6-74-22-88-50-84C-52-62-44-42-32-28C-52-22-74-22-96-30C-92-12-84-2-74 4C-82 10-88 18-92 30C-70 30-54 28-40 24C-46 40-48 56-44 72C-16 70 8 58 22 40C54 36 76 14 74-18Z',
  );
  return body.add(drawPath('M70-28L98-20L72-8Z')).subtract(drawCircle(6, 48, -22));
}

export function drawDragonfly(): Shape {
  const wing = drawTaperedLine('M5 0H100', 22, 'end');
  const wings = wing.moveTo(0, -42, 1, -12).add(wing.moveTo(0, -34, 0.9, 12));
  return wings
    .add(drawCircle(8, 6, -66))
    .mirrorX()
    .add(drawTaperedLine('M0-58V100', 13, 'start').roundCorners(1));
}

export function drawDaisyPetals(): Shape {
  return drawEllipse(18, 42, 0, -58).repeatRadially(10);
}

export function drawPawPrint(): Shape {
  const toe = drawEllipse(20, 28);
  return drawPath('M0-8C30-8 36 18 54 36C72 58 54 86 28 80Q10 75 0 75Z')
    .add(toe.moveTo(28, -58, 1.05, 10), toe.moveTo(74, -14, 0.92, 28))
    .mirrorX();
}

/** Draws egasumi: bands of mist joined by short, filleted necks. */
export function drawMist(): Shape {
  return drawLine('M-50-30H40M-90 0H10M-10 30H90M-10 0H52', 18)
    .add(drawRect(20, 30).translate(-14, -15), drawRect(20, 30).translate(22, 15))
    .roundCorners(-5.9);
}

/** Draws the paper of a folding fan, whose pivot is at the origin. */
export function drawFanPaper(): Shape {
  return drawRing(72, 56).intersect(drawPath('M0 0L-188-68V-120H188V-68Z'));
}

/** Draws a rectangle with a quarter circle cut from each corner. */
export function drawNotchedRect(width: number, height: number, radius: number): Shape {
  return drawRect(width, height).subtract(
    drawCircle(radius, width / 2, height / 2)
      .mirrorX()
      .mirrorY(),
  );
}

export function drawPostageStamp(): Shape {
  return drawRect(160, 192).subtract(
    drawCircle(5, 0, 96).repeatLinearly(11, 16).mirrorY(),
    drawCircle(5, 80).repeatLinearly(13, 0, 16).mirrorX(),
  );
}

/** Draws one 20-unit repeat of a meander border. */
export function drawMeanderUnit(): Shape {
  return drawLine('M-10 8H-8V-8H8V4H0V0H4V-4H-4V8H10', 1.8, 'sharp');
}

/** Draws a stem with `pairCount` pairs of `leaf`, which shrink towards a final leaf at the tip. */
export function drawSprig(
  pathData: string,
  pairCount: number,
  leaf: Shape,
  spreadDegrees = 38,
): Shape {
  const leaves = repeatAlongPath(pathData, pairCount + 2, (index, fraction) => {
    const node = fraction === 1 ? leaf : leaf.rotate(spreadDegrees).mirrorX();
    return index === 0 ? drawCircle(1) : node.scale(1 - fraction * 0.3);
  });
  return drawLine(pathData, 2).add(leaves);
}

export function drawRaindrop(): Shape {
  return drawPath('M0-100C22-56 68-14 68 32A68 68 0 0 1 0 100Z').mirrorX();
}

export function drawPineCrown(): Shape {
  const crown = drawCircle(40, 0, -14).add(
    drawCircle(31, 48, 2).mirrorX(),
    drawRect(190, 40, 20).translate(0, 22),
  );
  return crown.subtract(drawLine('M0 34V-26M0 34Q18 6 48-4M0 34Q36 20 72 22', 3.4).mirrorX());
}

export function drawDoubleBorder(shape: Shape): Shape {
  return shape.toOutline(3).add(shape.toOutline(1, 6.5));
}
