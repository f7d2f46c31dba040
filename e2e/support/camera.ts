/**
 * Gives the page a 12-megapixel camera. Its picture has what makes a real one hard to compress: detail at every scale,
 * small print, and the grain of a cheap sensor at night. Chromium's own fake camera shows a small, flat pattern.
 */
export const installGrainyCamera = (page) =>
  page.addInitScript(() => {
    const canvasOf = (width, height) => Object.assign(document.createElement('canvas'), { width, height })
    let seed = 1
    const randomByte = () => (seed = Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 24

    const noise = (width, height) => {
      const pixels = new ImageData(width, height)
      for (let at = 0; at < pixels.data.length; at++) {
        pixels.data[at] = at % 4 === 3 ? 255 : randomByte()
      }
      const canvas = canvasOf(width, height)
      canvas.getContext('2d').putImageData(pixels, 0, 0)
      return canvas
    }

    const paintScene = () => {
      const scene = canvasOf(3024, 4032)
      const pen = scene.getContext('2d')
      const wash = (grainPx, opacity) => {
        pen.globalAlpha = opacity
        pen.drawImage(
          noise(Math.ceil(scene.width / grainPx), Math.ceil(scene.height / grainPx)),
          0,
          0,
          scene.width,
          scene.height,
        )
      }
      wash(500, 1)
      wash(60, 0.35)
      wash(12, 0.25)
      pen.globalAlpha = 1
      pen.font = '70px sans-serif'
      for (let y = 1400; y < 2700; y += 110) {
        pen.fillText(`DRIVER'S LICENCE GY-${y * 617} GEORGETOWN GUYANA 31/12/2034`, 250, y)
      }
      wash(3, 0.15)
      return scene
    }

    let scene
    navigator.mediaDevices.getUserMedia = async () => {
      scene ??= paintScene()
      const stream = scene.captureStream()
      // A canvas sends a frame only when it is drawn on.
      setInterval(() => scene.getContext('2d').fillRect(0, 0, 1, 1), 500)
      return stream
    }
  })
