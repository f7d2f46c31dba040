const { getDefaultConfig } = require('expo/metro-config')
const { existsSync } = require('node:fs')

const config = getDefaultConfig(__dirname)

const demoTwinOf = (file) => ['ts', 'tsx'].map((extension) => file.replace(/(\.web)?\.\w+$/, `.demo.${extension}`)).find(existsSync)

// In the demo's web build alone, `name.demo.ts` stands in for `name.ts`. The twin itself still gets the real file.
if (process.env.DEMO_BUILD === '1') {
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform)
    const twin = platform === 'web' && found.type === 'sourceFile' && found.filePath.startsWith(__dirname) && demoTwinOf(found.filePath)
    return twin && twin !== context.originModulePath ? { type: 'sourceFile', filePath: twin } : found
  }
}

module.exports = config
