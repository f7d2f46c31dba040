export type ReasonTopic = 'name' | 'birthDate' | 'documents'

const NAME = /\b((sur|fore|first|last)?names?|spel+(ed|t|ing)?|misspel\w+)\b/i
const BIRTH_DATE = /\b(birth\w*|born|d\.?o\.?b|age|under\s?age|too young|under 21)\b/i
const ALL_DETAILS = /\b(details|information|info)\b/i
const DOCUMENTS =
  /\b(photo\w*|pictures?|images?|selfie|face|retake|blur\w*|dark|glare|cut off|(un)?read(able)?|(il)?legible|expir\w+|original|licen[cs]e number)\b/i

/** What an agent's reason is about, going by its words. One that names nothing is taken to be about the documents. */
export const reasonTopics = (reason: string): ReasonTopic[] => {
  const name = NAME.test(reason)
  const birthDate = BIRTH_DATE.test(reason)
  const allDetails = !name && !birthDate && ALL_DETAILS.test(reason)
  const about = {
    name: name || allDetails,
    birthDate: birthDate || allDetails,
    documents: DOCUMENTS.test(reason) || !(name || birthDate || allDetails),
  }
  return (['name', 'birthDate', 'documents'] as const).filter((topic) => about[topic])
}
