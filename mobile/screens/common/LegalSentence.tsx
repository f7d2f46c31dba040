import { api } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { sizes, typeScale } from '@/config/theme'
import { t } from '@/lang/i18n'
import { openPage } from '@/services/pages'

const PAGES = { terms: api.termsPage, privacy: api.privacyPage }

// The sentence is split at these marks, so that it stays one text in `lang/`.
const MARKS = { terms: '|terms|', privacy: '|privacy|' }

const isPage = (part: string): part is keyof typeof PAGES => part in PAGES

// It sits in the footer, which has to leave room for the page.
const MOST_GROWTH = 1.5

const Words = ({ children }: { children: string }) => (
  <Text variant="small" color="soft" center maxFontSizeMultiplier={MOST_GROWTH}>
    {children}
  </Text>
)

const PageLink = ({ page }: { page: keyof typeof PAGES }) => (
  <Touchable role="link" onPress={() => openPage(PAGES[page])} style={styles.link}>
    <Text variant="label" color="primary" maxFontSizeMultiplier={MOST_GROWTH} style={styles.linkText}>
      {t(`visitor.legal.${page}`)}
    </Text>
  </Touchable>
)

interface LegalSentenceProps {
  occasion: 'signUp' | 'documents' | 'booking'
}

/** What the button below it agrees to. A link inside a text cannot be as tall as a thumb, so each is a control. */
const LegalSentence = ({ occasion }: LegalSentenceProps) => {
  const [opening = '', ...rest] = t(`visitor.legal.${occasion}`, MARKS).split('|')
  return (
    <View style={[styles.row, styles.sentence]}>
      <Words>{opening}</Words>
      <View style={[styles.row, styles.links]}>
        {rest.map((part) => (isPage(part) ? <PageLink key={part} page={part} /> : <Words key={part}>{part}</Words>))}
      </View>
    </View>
  )
}

const OVERHANG = (sizes.touch - typeScale.small.lineHeight) / 2

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  sentence: { paddingVertical: 2 },
  // The links reach above and below their line, so that it is spaced like the others.
  links: { marginVertical: -OVERHANG },
  link: { justifyContent: 'center', paddingVertical: OVERHANG },
  linkText: { textDecorationLine: 'underline' },
})

export default LegalSentence
