import ts from 'typescript'
import { inProject, runScript } from './steps.js'

/** @param {ts.Type} type */
const literalsOf = (type) =>
  (type.isUnion() ? type.types : [type]).flatMap((member) => (member.isStringLiteral() ? [member.value] : []))

/** Keys are often put together, so the compiler is asked which ones each call of `t` can name. */
const keysOfTheApp = () => {
  const folder = inProject('mobile')
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    ts.readConfigFile(`${folder}/tsconfig.json`, ts.sys.readFile).config,
    ts.sys,
    folder,
  )
  const program = ts.createProgram(fileNames, options)
  const checker = program.getTypeChecker()
  /** @type {Set<string>} */
  const written = new Set()
  /** @type {Set<string>} */
  const read = new Set()

  /** @param {ts.Node} node */
  const visit = (node) => {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      node.expression.text === 't' &&
      node.arguments[0]
    ) {
      const [key] = node.arguments
      literalsOf(checker.getContextualType(key) ?? checker.getNeverType()).forEach((name) => written.add(name))
      literalsOf(checker.getTypeAtLocation(key)).forEach((name) => read.add(name))
    }
    ts.forEachChild(node, visit)
  }
  fileNames.flatMap((name) => program.getSourceFile(name) ?? []).forEach(visit)
  return { written, read }
}

await runScript(async () => {
  const { written, read } = keysOfTheApp()
  const problems = [
    ...[...read].filter((key) => !written.has(key)).map((key) => `${key} is missing from mobile/lang/en.`),
    ...[...written].filter((key) => !read.has(key)).map((key) => `${key} is never shown.`),
  ]
  if (problems.length > 0) {
    throw new Error(problems.join('\n'))
  }
  console.log(`All ${written.size} texts of the app are written and used.`)
})
