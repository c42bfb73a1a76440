const buildFont = ({ weight, size }) => `${weight} ${size}px Outfit, sans-serif`;

function drawShape(context, shape) {
  context.save();
  context.fillStyle = shape.fill;
  context.globalAlpha = shape.opacity;
  context.translate(shape.x, shape.y);
  if (shape.type === 'path') {
    context.scale(shape.scale, shape.scale);
    context.fill(new Path2D(shape.path), 'evenodd');
  } else {
    context.beginPath();
    context.roundRect(0, 0, shape.width, shape.height, shape.radius);
    context.fill();
  }
  context.restore();
}

function drawText(context, text) {
  const { x, y, width, size, align } = text;
  context.font = buildFont(text);
  context.fillStyle = text.color;
  context.letterSpacing = `${text.tracking * size}px`;
  context.textAlign = align;
  // Centres the font's line box on `y`, as the phone does.
  const { fontBoundingBoxAscent, fontBoundingBoxDescent } = context.measureText(text.text);
  const baselineY = y + (fontBoundingBoxAscent - fontBoundingBoxDescent) / 2;
  const anchorX = x + { left: 0, center: width / 2, right: width }[align];
  context.fillText(text.text, anchorX, baselineY, width);
}

/**
 * Draws the result of `layoutShareCard` on `canvas`, and resolves with it as a PNG blob. It loads no
 * image, so the Content-Security-Policy needs no `blob:` source.
 */
export async function drawPicture(canvas, { width, height, gradient, shapes, texts }) {
  // A font that cannot be fetched falls back to sans-serif.
  await Promise.allSettled(texts.map((text) => document.fonts.load(buildFont(text))));
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d');
  const background = context.createLinearGradient(0, 0, width, height);
  gradient.forEach((color, index) => background.addColorStop(index, color));
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);
  for (const shape of shapes) drawShape(context, shape);
  for (const text of texts) drawText(context, text);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error(`canvas.toBlob returned null for a canvas of ${width} × ${height}`);
  return blob;
}
