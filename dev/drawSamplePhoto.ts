export const SAMPLE_PHOTO_SIZE = { width: 768, height: 1024 };

type Context = CanvasRenderingContext2D;

function fillRoundedRectangle(
  context: Context,
  color: string,
  ...rectangle: Parameters<Context['roundRect']>
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...rectangle);
  context.fill();
}

function fillRadialGradient(
  context: Context,
  radius: number,
  innerColor: string,
  outerColor: string,
): void {
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius);
  gradient.addColorStop(0, innerColor);
  gradient.addColorStop(1, outerColor);
  context.fillStyle = gradient;
  context.fillRect(-radius, -radius, radius * 2, radius * 2);
}

function drawDressing(context: Context): void {
  fillRoundedRectangle(context, '#ffffff38', -230, -190, 460, 470, 56);
  context.strokeStyle = '#fffffff0';
  context.lineWidth = 34;
  context.stroke();
}

function drawCatheter(context: Context): void {
  context.shadowColor = '#00000045';
  context.shadowOffsetY = 6;
  context.strokeStyle = '#f8fafc';
  context.lineWidth = 16;
  context.lineCap = 'round';
  context.stroke(
    new Path2D('M0 0C20 130 170 150 150 20S-140 -150 -130 40S10 260 0 420'),
  );
  fillRoundedRectangle(context, '#e2e8f0', -22, 400, 44, 80, 10);
  fillRoundedRectangle(context, '#2f9e6e', -28, 470, 56, 52, 12);
}

/** Draws a central line's exit site. `variantIndex` changes the angle, zoom and redness. */
export function drawSamplePhoto(variantIndex: number): HTMLCanvasElement {
  const canvas = Object.assign(
    document.createElement('canvas'),
    SAMPLE_PHOTO_SIZE,
  );
  const context = canvas.getContext('2d')!;
  const scale = 1 + (variantIndex % 2) * 0.12;

  context.translate(canvas.width / 2, canvas.height * 0.4);
  context.rotate(Math.sin(variantIndex * 2 + 0.4) * 0.25);
  context.scale(scale, scale);
  fillRadialGradient(context, 900, '#ecc3a4', '#b98462');
  fillRadialGradient(
    context,
    30 + (variantIndex % 3) * 36,
    '#d4504cc0',
    '#d4504c00',
  );
  drawDressing(context);
  drawCatheter(context);
  return canvas;
}
