export const output = {
  title: 'Export',
  preview: 'Preview of the exported image',
  pixelSize: '{{width}} × {{height}} px',
  fileType: 'File type',
  formats: { png: 'PNG', jpeg: 'JPG' },
  formatHints: {
    png: 'Keeps text and illustrations sharp.',
    jpeg: 'A smaller file, best for photos.',
  },
  transparent: 'Transparent background',
  transparentHints: {
    png: 'Leaves out the background colour.',
    jpeg: 'Only PNG can be transparent.',
  },
  save: 'Save to Photos',
  share: 'Share',
  rendering: 'Creating your image…',
  saved: 'Saved to your photos',
  credits: {
    title: 'Credits',
    description: 'Some images in this design ask for a credit. Add it wherever you post or sell.',
    copy: 'Copy credits',
  },
  failures: {
    missingImage:
      "The photo in layer {{position}} from the top couldn't be loaded. Try again, or replace it.",
    offlineImage:
      "You're offline, and the photo in layer {{position}} from the top isn't on this device at full size yet.",
    missingFont: "The font {{font}} couldn't be loaded. Try again, or choose another font.",
    missingEmoji: "The emoji in layer {{position}} from the top couldn't be loaded. Try again.",
    outOfMemory:
      "There isn't enough memory for an image this large. Close other apps and try again.",
  },
};
