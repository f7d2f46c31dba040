import { join } from 'node:path'
import sharp from 'sharp'
import config from '../app.config'

const asset = (name: string) => join(__dirname, '..', 'assets', name)

const SIDE = 1024

/** The mark, taking up `share` of a clear square. */
const mark = (share: number) => {
  const margin = Math.round((SIDE * (1 - share)) / 2)
  return sharp(asset('mark.svg'), { density: 750 })
    .resize(SIDE - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .png()
    .toBuffer()
}

void mark(1).then((png) => sharp(png).toFile(asset('mark.png')))
// Android crops a launcher icon to its middle two thirds, and Apple refuses one with transparency.
void mark(0.48).then((png) => sharp(png).toFile(asset('adaptive-icon.png')))
void mark(0.7).then((png) =>
  sharp(png).flatten({ background: config.android.adaptiveIcon.backgroundColor }).toFile(asset('icon.png')),
)
