import Card from '@/components/Card'
import Row from '@/components/Row'
import { useOperator } from '@/queries/operator'

/** Where the key is, in the operator's words. */
const KeyHint = () => {
  const hint = useOperator().data?.keyHint
  return hint ? (
    <Card>
      <Row icon="key" title={hint} />
    </Card>
  ) : null
}

export default KeyHint
