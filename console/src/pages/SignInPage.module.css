/* A halftone screen that fades toward the top left. */
.page {
  min-height: 100dvh;
  padding: 16px;
  background:
    linear-gradient(150deg, var(--surfaceCard) 45%, transparent 130%),
    radial-gradient(var(--accentFill) 3px, transparent 3.5px) 0 0 / 20px 20px,
    radial-gradient(var(--accentFill) 3px, transparent 3.5px) 10px 10px / 20px 20px,
    var(--surfaceCard);
}
