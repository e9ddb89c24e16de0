/** An invented menu: its prices are not market data. */
const ROWS = [
  ['ÇORBALAR'],
  ['Mercimek çorbası', '140 TL'],
  ['ANA YEMEKLER'],
  ['Testi kebabı', '650 TL'],
  ['Kayseri mantısı', '420 TL'],
  ['Peynirli gözleme', '₺180'],
  ['Şefin önerisi', '1.250,50 TL'],
  ['TATLILAR VE İÇECEKLER'],
  ['Fırın sütlaç', '165 TL'],
  ['Ayran', '50 TL'],
];
const [WIDTH, MARGIN, ROW_HEIGHT] = [900, 70, 68];

/** What the preview's camera sees. It is a real picture, which Tesseract then has to read. */
export function drawSampleMenu(): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, 2 * MARGIN + ROWS.length * ROW_HEIGHT);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw the sample menu.');
  pen.fillStyle = 'oldlace';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  ROWS.forEach(([name = '', price], row) => {
    const y = MARGIN + (row + 0.7) * ROW_HEIGHT;
    pen.font = price ? '38px Inter-Regular' : '32px Inter-SemiBold';
    pen.fillStyle = price ? 'black' : 'maroon';
    pen.fillText(name, MARGIN, y);
    if (price) pen.fillText(price, WIDTH - MARGIN - pen.measureText(price).width, y);
  });
  return canvas.convertToBlob();
}
