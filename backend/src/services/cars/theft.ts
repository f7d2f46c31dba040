import { distanceM, formatDistance, lastPosition, type TheftSign } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { CarSituation } from '../../queries/carReports'
import { newId } from '../../utils/ids'
import type { Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'

const describePlace = ({ car, station }: CarSituation) => {
  const position = lastPosition(car)
  if (!position) {
    return []
  }
  const distance = formatDistance(distanceM(position, station))
  return [t('cars.theft.lastSeen', { distance, lat: position.lat.toFixed(5), lng: position.lng.toFixed(5) })]
}

/** Tells staff of those of the signs that are new since the car was last back. */
export const alertOfTheft = async (tx: Transaction, situation: CarSituation, signs: TheftSign[]) => {
  const { car, rental } = situation
  const news = signs.filter((sign) => !car.theftSigns.includes(sign))
  if (news.length > 0) {
    const what = news.map((sign) => t(`cars.theft.${sign}`, { plate: car.plate }))
    const message = [...what, ...describePlace(situation), t('cars.theft.offSale')].join(' ')
    await alertStaff(tx, {
      kind: 'theft',
      subject: `${car.id}:${newId()}`,
      message,
      bookingId: rental?.id,
      carId: car.id,
    })
  }
}
