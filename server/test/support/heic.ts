/** One coding tree block, which is also the largest block of uncompressed (PCM) samples. */
const SIDE_PX = 32;

/** Main Still Picture profile, progressive frames, level 1. */
const PROFILE_BITS = `00 0 00011 0111${'0'.repeat(28)} 1001${'0'.repeat(44)} 00011110`;

// Each group of bits is one syntax element of ITU-T H.265, section 7.3.
const VPS_BITS = `0000 1 1 000000 000 1 ${'1'.repeat(16)} ${PROFILE_BITS} 1 1 1 1 000000 1 0 0`;
const SPS_BITS = [
  `0000 000 1 ${PROFILE_BITS} 1`,
  '010 00000100001 00000100001 0 1 1', // 4:2:0, 32×32, 8 bits
  '1 1 1 1 1',
  '011 1 1 00100 1 1 0 0 0', // 32 px coding blocks, 4–32 px transform blocks
  '1 0111 0111 011 1 1', // 8-bit PCM in 32 px blocks, without the loop filter
  '1 0 0 0 0 0',
].join('');
const PPS_BITS = '1 1 0 0 000 0 0 1 1 1 0 0 0 1 1 0 0 0 0 0 0 0 0 0 0 1 0 0';
const SLICE_HEADER_BITS = '1 0 1 011 1';
/** The arithmetic code of one 2N×2N partition with `pcm_flag`, and of the end of the slice. */
const PCM_START = Buffer.from([0x86, 0x80]);
const SLICE_END = Buffer.from([0xfe, 0x80]);

function packBits(bits: string): Buffer {
  const groups = bits.replaceAll(' ', '').match(/.{1,8}/g)!;
  return Buffer.from(groups.map(group => parseInt(group.padEnd(8, '0'), 2)));
}

function encodeInteger(value: number, byteLength = 4): Buffer {
  const bytes = Buffer.alloc(byteLength);
  bytes.writeUIntBE(value, 0, byteLength);
  return bytes;
}

function createNalUnit(type: number, bits: string, ...data: Buffer[]): Buffer {
  const bytes = [2 * type, 1];
  for (const byte of Buffer.concat([packBits(`${bits} 1`), ...data])) {
    const emulatesStartCode = byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0;
    bytes.push(...(emulatesStartCode ? [3, byte] : [byte]));
  }
  return Buffer.from(bytes);
}

function createBox(type: string, ...parts: (Buffer | string | number[])[]): Buffer {
  const content = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([encodeInteger(content.length + 4), content]);
}

function createDecoderConfiguration(): Buffer {
  const parameterSets = [VPS_BITS, SPS_BITS, PPS_BITS].flatMap((bits, index) => {
    const unit = createNalUnit(32 + index, bits);
    return [[32 + index, 0, 1], encodeInteger(unit.length, 2), unit];
  });
  const format = [0xf0, 0, 0xfc, 0xfd, 0xf8, 0xf8, 0, 0, 0x0f];
  return createBox('hvcC', [1], packBits(PROFILE_BITS), format, [3], ...parameterSets);
}

/** Full-range BT.601. */
function convertToYcbcr([red = 0, green = 0, blue = 0]: number[]): number[] {
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [luma, 128 + (blue - luma) / 1.772, 128 + (red - luma) / 1.402].map(Math.round);
}

interface HeicOptions {
  leftColor?: number[];
  rightColor?: number[];
  /** Counterclockwise. */
  quarterTurnCount?: number;
  /** An ITU-T H.273 code point. */
  colorPrimaries?: number;
  icc?: Buffer;
}

/** Writes a 32×32 HEIC with two halves. sharp has no HEVC encoder. */
export function createHeic({
  leftColor = [200, 80, 64],
  rightColor = leftColor,
  quarterTurnCount = 0,
  colorPrimaries = 1,
  icc,
}: HeicOptions = {}): Buffer {
  const [left, right] = [convertToYcbcr(leftColor), convertToYcbcr(rightColor)];
  const planes = [SIDE_PX, SIDE_PX / 2, SIDE_PX / 2].map((side, component) =>
    Buffer.from(
      Array.from(
        { length: side * side },
        (_, index) => (index % side < side / 2 ? left : right)[component]!,
      ),
    ),
  );
  const slice = createNalUnit(19, SLICE_HEADER_BITS, PCM_START, ...planes, SLICE_END);

  const version = encodeInteger(0);
  const itemId = encodeInteger(1, 2);
  const properties = [
    createDecoderConfiguration(),
    createBox('ispe', version, encodeInteger(SIDE_PX), encodeInteger(SIDE_PX)),
    createBox('colr', 'nclx', [0, colorPrimaries, 0, 13, 0, 6, 0x80]),
    ...(icc ? [createBox('colr', 'prof', icc)] : []),
    createBox('irot', [quarterTurnCount]),
  ];
  const associations = [properties.length, ...properties.map((_, index) => 0x81 + index)];
  const createHeader = (dataOffset: number) =>
    Buffer.concat([
      createBox('ftyp', 'heic', version, 'mif1heic'),
      createBox(
        'meta',
        version,
        createBox('hdlr', version, version, 'pict', Buffer.alloc(13)),
        createBox('pitm', version, itemId),
        createBox(
          'iloc',
          version,
          [0x44, 0, 0, 1],
          itemId,
          [0, 0, 0, 1],
          encodeInteger(dataOffset),
          encodeInteger(slice.length + 4),
        ),
        createBox('iinf', version, [0, 1], createBox('infe', [2, 0, 0, 0], itemId, '\0\0hvc1\0')),
        createBox(
          'iprp',
          createBox('ipco', ...properties),
          createBox('ipma', version, encodeInteger(1), itemId, associations),
        ),
      ),
    ]);
  return Buffer.concat([
    createHeader(createHeader(0).length + 8),
    createBox('mdat', encodeInteger(slice.length), slice),
  ]);
}
