import type { ReactNode } from 'react'
import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'

interface FormFooterProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'small' | 'busy' | 'disabledReason' | 'onPress'
> {
  refusal: string | undefined
  /** Stands just above the button. */
  children?: ReactNode
}

/** A form's button, with the server's refusal where neither the keyboard nor scrolling can hide it. */
const FormFooter = ({ refusal, disabledReason, children, ...button }: FormFooterProps) => (
  <>
    <Notice tone="danger" message={refusal} />
    {children}
    <Button disabledReason={useOfflineReason() ?? disabledReason} {...button} />
  </>
)

export default FormFooter
