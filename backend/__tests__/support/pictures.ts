import sharp from 'sharp'

/** A licence lying on a table, drawn as a phone would frame it. */
export const drawCard = ({ table = '#6b4f3a', card = '#e8eef2', ink = '#1c2833', width = 1600, scale = 1 } = {}) =>
  sharp(
    Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 1600 1200">
    <rect width="1600" height="1200" fill="${table}"/>
    <g transform="translate(800 600) rotate(-2) scale(${scale}) translate(-640 -400)"
      font-family="sans-serif" fill="${ink}">
      <rect width="1280" height="800" rx="40" fill="${card}"/>
      <text x="60" y="110" font-size="64" font-weight="bold">DRIVER'S LICENCE</text>
      <rect x="60" y="180" width="320" height="420" fill="#9db4c4"/>
      <circle cx="220" cy="340" r="90" fill="#8d5a3c"/>
      <path d="M80 600a140 150 0 0 1 280 0z"/>
      ${['TEST RENTER', 'No. DL-4471-0932', 'Born 26 MAY 1990', 'Expires 01 JAN 2035', 'Class B, motor car']
        .map((row, index) => `<text x="440" y="${230 + index * 88}" font-size="46">${row}</text>`)
        .join('')}
      ${Array.from({ length: 60 }, (_, index) => `<rect x="${60 + index * 19}" y="660" width="${3 + ((index * 7) % 11)}" height="80"/>`).join('')}
    </g>
  </svg>`),
  ).removeAlpha()

let drawn

/** Small, for tests that need any photo at all. */
export const anyPhoto = () => (drawn ??= drawCard({ width: 320 }).jpeg().toBuffer())
