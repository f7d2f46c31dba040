import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'

interface FormFooterProps extends Pick<ButtonProps, 'label' | 'busy' | 'onPress'> {
  refusal: string | undefined
}

/** A form's button, with the server's refusal where neither the keyboard nor scrolling can hide it. */
const FormFooter = ({ refusal, ...button }: FormFooterProps) => (
  <>
    <Notice tone="danger" message={refusal} />
    <Button disabledReason={useOfflineReason()} {...button} />
  </>
)

export default FormFooter
