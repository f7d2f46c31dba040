import { ROAD_HELP_KINDS } from '@rental/contract'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import EmergencyNumbers from './EmergencyNumbers'
import OwnReports from './OwnReports'

const ICONS = { breakdown: 'car-repair', accident: 'car-crash', other: 'help-outline' } as const

/** Nothing here waits for the server, since it is most needed where there is no signal. */
const Help = ({ route: { params }, navigation }: ScreenProps<'Help'>) => (
  <Screen footer={<CallSupport variant="primary" />}>
    <EmergencyNumbers />
    <Card title={t('help.choose')}>
      {ROAD_HELP_KINDS.map((kind) => (
        <Row
          key={kind}
          icon={ICONS[kind]}
          title={t(`help.kinds.${kind}`)}
          detail={t(`help.examples.${kind}`)}
          onPress={() => navigation.navigate('HelpReport', { bookingId: params.bookingId, kind })}
        />
      ))}
    </Card>
    <OwnReports bookingId={params.bookingId} kinds={ROAD_HELP_KINDS} />
  </Screen>
)

export default Help
