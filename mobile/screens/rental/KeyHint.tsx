import type { Booking } from '@rental/contract'
import Card from '@/components/Card'
import Row from '@/components/Row'

/** The operator's text on where to find the key. */
const KeyHint = ({ booking }: { booking: Booking }) => {
  const hint = booking.keyHint
  return hint ? (
    <Card>
      <Row icon="key" title={hint} />
    </Card>
  ) : null
}

export default KeyHint
