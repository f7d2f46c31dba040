import type { CarFile } from '@rental/contract'
import { useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import BlockDialog from '../calendar/BlockDialog'
import BlockRow from '../calendar/BlockRow'

const CarBlocks = ({ car }: { car: CarFile }) => {
  const [adding, setAdding] = useState(false)
  return (
    <Card title={t('office.blocks.title')}>
      {car.blocks.length === 0 && <Text color="soft">{t('office.blocks.none')}</Text>}
      {car.blocks.map((block) => (
        <BlockRow key={block.id} block={block} />
      ))}
      <Button small variant="secondary" label={t('office.blocks.add')} onPress={() => setAdding(true)} />
      {adding && <BlockDialog car={car} onClose={() => setAdding(false)} />}
    </Card>
  )
}

export default CarBlocks
