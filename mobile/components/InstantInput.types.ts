import type { Instant } from '@rental/rules'

export interface InstantInputProps {
  label: string
  value: Instant
  onChange: (value: Date) => void
  min?: Instant
  max?: Instant
  onFocusChange: (focused: boolean) => void
}
