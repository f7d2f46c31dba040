import type { CarFile } from '@rental/contract'
import Card from '@/components/Card'
import { t } from '@/lang/i18n'
import { CommandRow } from '../bookings/History'

const CarCommands = ({ commands }: Pick<CarFile, 'commands'>) =>
  commands.length > 0 && (
    <Card title={t('office.car.commands')}>
      {commands.map((command) => (
        <CommandRow key={command.id} {...command} sentBy={command.by} />
      ))}
    </Card>
  )

export default CarCommands
