import type { CarFile } from '@rental/contract'
import { Fragment } from 'react'
import Card from '@/components/Card'
import DamageList from '@/components/DamageList'
import DamageOutline from '@/components/DamageOutline'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { closeUp } from '../../common/InspectionView'
import { formatWhen } from '../shell/formatWhen'

/** Every mark on the outline, and under it each inspection's marks with a way to its booking. */
const CarDamage = ({ damages }: Pick<CarFile, 'damages'>) => {
  const navigation = useAppNavigation()
  return (
    <Card title={t('office.car.damage')}>
      {damages.length === 0 ? (
        <Text color="soft">{t('office.car.noDamage')}</Text>
      ) : (
        <DamageOutline damages={damages} earlier={[]} />
      )}
      {damages.map((damage, index) => {
        const { bookingId, phase, createdAt } = damage
        const previous = damages[index - 1]
        return (
          <Fragment key={index}>
            {(previous?.bookingId !== bookingId || previous.phase !== phase) && (
              <>
                <Divider />
                <Row
                  title={t(`office.car.markedAt.${phase}`)}
                  detail={formatWhen(createdAt)}
                  onPress={() => navigation.navigate('BookingFile', { bookingId })}
                />
              </>
            )}
            <DamageList damages={[damage]} after={index} closeUp={closeUp} />
          </Fragment>
        )
      })}
    </Card>
  )
}

export default CarDamage
