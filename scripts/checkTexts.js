import ts from 'typescript'
import { inProject, runScript } from './steps.js'

/** @param {ts.Type} type */
const literalsOf = (type) =>
  (type.isUnion() ? type.types : [type]).flatMap((member) => (member.isStringLiteral() ? [member.value] : []))

/** Keys are often built from parts, so the compiler is asked which ones each call of `t` can name. */
const findTextKeys = () => {
  const folder = inProject('mobile')
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    ts.readConfigFile(`${folder}/tsconfig.json`, ts.sys.readFile).config,
    ts.sys,
    folder,
  )
  const program = ts.createProgram(fileNames, options)
  const checker = program.getTypeChecker()
  /** @type {Set<string>} */
  const defined = new Set()
  /** @type {Set<string>} */
  const used = new Set()

  /** @param {ts.Node} node */
  const visit = (node) => {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      node.expression.text === 't' &&
      node.arguments[0]
    ) {
      const [key] = node.arguments
      literalsOf(checker.getContextualType(key) ?? checker.getNeverType()).forEach((name) => defined.add(name))
      literalsOf(checker.getTypeAtLocation(key)).forEach((name) => used.add(name))
    }
    ts.forEachChild(node, visit)
  }
  fileNames.flatMap((name) => program.getSourceFile(name) ?? []).forEach(visit)
  return { defined, used }
}

await runScript(async () => {
  const { defined, used } = findTextKeys()
  const problems = [
    ...[...used].filter((key) => !defined.has(key)).map((key) => `${key} is missing from mobile/lang/en.`),
    ...[...defined].filter((key) => !used.has(key)).map((key) => `${key} is never shown.`),
  ]
  if (problems.length > 0) {
    throw new Error(problems.join('\n'))
  }
  console.log(`All ${defined.size} texts of the app are written and used.`)
})
