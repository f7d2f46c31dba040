import type { ConditionReport } from '@rental/contract'
import { INSPECTION_SHOTS } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Choices from '@/components/Choices'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from '../../common/EnlargeablePhoto'
import InspectionView from '../../common/InspectionView'

const SHOTS = INSPECTION_SHOTS.map((shot, value) => ({ value, label: t(`rental.shots.${shot}.name`) }))

interface InspectionsProps {
  condition: ConditionReport
}

const Inspections = ({ condition: { checkIn, checkOut, earlierDamages } }: InspectionsProps) => {
  const [shot, setShot] = useState(0)

  return (
    <>
      {checkIn && checkOut && (
        <Card title={t('office.file.compare')}>
          <Choices label={t('office.file.compare')} options={SHOTS} value={shot} onChange={setShot} />
          <View style={styles.pair}>
            {[checkIn, checkOut].map(({ id, phase, photoKeys }) => {
              const photo = {
                label: t(`office.file.${phase}`, { shot: SHOTS[shot]?.label ?? '' }),
                imageKey: photoKeys[shot],
              }
              return (
                <View key={id} style={styles.side}>
                  <EnlargeablePhoto {...photo} style={styles.photo} />
                  <Text variant="small" color="soft" center>
                    {photo.label}
                  </Text>
                </View>
              )
            })}
          </View>
        </Card>
      )}
      {checkIn && <InspectionView inspection={checkIn} earlierDamages={earlierDamages} />}
      {checkOut && <InspectionView inspection={checkOut} />}
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 10 },
  side: { flex: 1, gap: 5 },
  photo: { aspectRatio: 4 / 3 },
})

export default Inspections
