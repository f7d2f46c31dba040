import { formatDate, licenseExpired, PAPERS, papersWarningDate, type Papers } from '@rental/rules'
import Card from '@/components/Card'
import Pill from '@/components/Pill'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'

const warningOf = (expiry: string, now: Date) => {
  if (licenseExpired(expiry, now)) {
    return <Pill label={t('office.car.expired')} tone="danger" />
  }
  return expiry <= papersWarningDate(now) && <Pill label={t('office.car.renewSoon')} tone="warning" />
}

const CarPapers = ({ car, now }: { car: Papers; now: Date }) => (
  <Card title={t('office.car.papers')}>
    {PAPERS.map((paper) => {
      const expiry = car[paper]
      return (
        <Row
          key={paper}
          title={t(`office.car.paperNames.${paper}`)}
          detail={expiry ? t('office.car.validThrough', { date: formatDate(expiry) }) : t('office.car.noExpiry')}
          end={expiry ? warningOf(expiry, now) : null}
        />
      )
    })}
  </Card>
)

export default CarPapers
