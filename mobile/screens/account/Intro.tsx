import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'

interface IntroProps {
  heading: string
  lead: string
  center?: boolean
}

const Intro = ({ heading, lead, center }: IntroProps) => (
  <View style={styles.intro}>
    <Text variant="title" center={center}>
      {heading}
    </Text>
    <Text color="soft" center={center}>
      {lead}
    </Text>
  </View>
)

const styles = StyleSheet.create({
  intro: { gap: 5, paddingVertical: 5 },
})

export default Intro
