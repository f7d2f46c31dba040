import Card from '@/components/Card'
import Row from '@/components/Row'
import { useOperator } from '@/queries/operator'

/** The operator's text on where to find the key. */
const KeyHint = () => {
  const hint = useOperator().data?.keyHint
  return hint ? (
    <Card>
      <Row icon="key" title={hint} />
    </Card>
  ) : null
}

export default KeyHint
