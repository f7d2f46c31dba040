import type { ConditionReport } from '@rental/contract'
import { correctedReadings, INSPECTION_SHOTS } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Choices from '@/components/Choices'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import EnlargeablePhoto from './EnlargeablePhoto'

type Shot = (typeof INSPECTION_SHOTS)[number]

const SHOTS = INSPECTION_SHOTS.map((value) => ({ value, label: t(`rental.shots.${value}.name`) }))

interface PhotoComparisonProps {
  condition: ConditionReport
  firstShot?: Shot
}

/** One side of the car at check-in and at check-out. */
const PhotoComparison = ({ condition: { checkIn, checkOut }, firstShot = 'front' }: PhotoComparisonProps) => {
  const [shot, setShot] = useState(firstShot)
  const inspections = [checkIn, checkOut].filter((inspection) => inspection !== null)

  return (
    <>
      <Choices label={t('renter.claims.compare.side')} options={SHOTS} value={shot} onChange={setShot} />
      <View style={styles.pair}>
        {inspections.map((inspection) => {
          const label = t(`renter.claims.compare.${inspection.phase}`, { shot: t(`rental.shots.${shot}.name`) })
          const imageKey = inspection.photoKeys[INSPECTION_SHOTS.indexOf(shot)]
          return (
            <View key={inspection.id} style={styles.side}>
              <EnlargeablePhoto label={label} imageKey={imageKey} style={styles.photo} />
              <Text variant="small" color="soft" center>
                {label}
              </Text>
              {shot === 'dashboard' && (
                <Text variant="strong" center>
                  {t('renter.claims.compare.fuel', { percent: correctedReadings(inspection).fuelPercent })}
                </Text>
              )}
            </View>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 10 },
  side: { flex: 1, gap: 5 },
  photo: { aspectRatio: 4 / 3 },
})

export default PhotoComparison
