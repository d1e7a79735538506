export const print = {
  product: {
    tool: 'Product',
    name: '{{product}} · {{color}}',
    color: 'Colour',
    size: 'Size',
    taxIncluded: 'Tax included',
    skinTone: 'Skin tone',
    skinToneOption: 'Skin tone {{number}}',
    skinToneNote: 'Skin tone is for the preview only. The sticker itself is clear.',
    printArea: 'Print area {{w}} × {{h}} mm',
  },
  check: {
    title: 'Print check',
    warningCount_one: '{{count}} print warning',
    warningCount_other: '{{count}} print warnings',
    background: 'Background',
    selectLayer: 'Selects this layer',
    showMore: 'Show more',
    passedTitle: 'Ready to print',
    passedMessage: 'We found no problems with resolution, position, colours or fine detail.',
    blankTitle: 'Nothing to print yet',
    blankMessage: 'Add text, a photo or an illustration inside the print area.',
  },
  warnings: {
    low_resolution: {
      title: 'Low resolution',
      message:
        'At this size it is {{dpi}} dpi and may print blurry. {{minimumDpi}} dpi or more prints sharply.',
      fix: 'Shrink to {{minimumDpi}} dpi',
    },
    clipped: {
      title: 'Cut off at the edge',
      message: 'The part outside the print area will be missing.',
      fix: 'Fit inside',
    },
    outside: {
      title: 'Outside the print area',
      message: 'It will not be printed where it is now.',
      fix: 'Move inside',
    },
    short_bleed: {
      title: 'Stops short of the bleed',
      message: 'Printing can shift slightly and leave a bare strip along the edge.',
      fix: 'Extend to the bleed',
    },
    semi_transparent: {
      title: 'See-through ink',
      message: 'Faded areas and soft shadows print speckled on dark fabric.',
      fix: 'Make solid',
    },
    white_box: {
      title: 'White box around the image',
      message: 'Its white background is printed too, and will show on this product.',
      fix: 'Make white transparent',
    },
    low_contrast: {
      title: 'Hard to see on this colour',
      message: 'Its colour is very close to the colour of the product.',
      fix: 'Make it stand out',
    },
    matching_background: {
      title: "Almost the product's colour",
      message: 'A background is printed in ink, and will show as a faint rectangle.',
      fix: 'Clear the background',
    },
    small_text: {
      title: 'Text too small',
      message: 'It is {{sizePt}} pt. Text under {{minimumSizePt}} pt may be unreadable in print.',
      fix: 'Enlarge to {{minimumSizePt}} pt',
    },
    thin_stroke: {
      title: 'Lines too thin',
      message:
        'Its thinnest line is {{widthMm}} mm. Lines under {{minimumWidthMm}} mm may break up.',
      fix: 'Thicken to {{minimumWidthMm}} mm',
    },
    missing_glyph: {
      title: "Characters that can't be printed",
      message: 'No font includes “{{characters}}”, so a gap will be left there.',
      fix: 'Remove them',
    },
  },
  preview: {
    tool: 'Preview 3D',
    title: '3D Preview',
    model: '3D model of {{name}}',
    hint: 'Drag to rotate, pinch to zoom',
    sides: { front: 'Front', angle: 'Angle', side: 'Side', back: 'Rear' },
    save: 'Save image',
    share: 'Share image',
    addToCart: 'Add to Cart',
    refitted: 'Refitted for this size. Your original stays as it is.',
    failedTitle: "Couldn't show 3D",
    failedMessage: 'You can still order from this flat preview.',
    unavailableTitle: 'No 3D preview',
    unavailableMessage: '3D previews are for T-shirts and tote bags.',
  },
};
