import { cardForm } from '@rental/contract'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import FormField from '@/components/FormField'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import { brandOf, slashedExpiry, spacedNumber } from '@/utils/cardTyping'
import type { useCardForm } from './useCardForm'

const DIGITS = { keyboardType: 'number-pad', autoCorrect: false } as const

interface CardFieldsProps extends Pick<ReturnType<typeof useCardForm>, 'control'> {
  expiryNotice?: ReactNode
}

const CardFields = ({ control, expiryNotice }: CardFieldsProps) => {
  const number = useWatch({ control, name: 'number' })
  const brand = brandOf(number)
  const last4 = cardForm.shape.number.safeParse(number).data?.slice(-4)
  return (
    <>
      <FormField
        {...DIGITS}
        control={control}
        name="number"
        label={t('booking.card.number')}
        autoComplete="cc-number"
        format={spacedNumber}
        hint={brand?.niceType ?? t('booking.card.anyBrand')}
        end={<Icon name="credit-card" color={brand ? 'primary' : 'soft'} />}
      />
      <View style={styles.pair}>
        <FormField
          {...DIGITS}
          control={control}
          name="expiry"
          label={t('booking.card.expiry')}
          autoComplete="cc-exp"
          format={slashedExpiry}
          placeholder={t('booking.card.expiryPattern')}
          maxLength={9}
          style={styles.half}
        />
        <FormField
          {...DIGITS}
          control={control}
          name="cvv"
          label={t('booking.card.cvv')}
          autoComplete="cc-csc"
          format={(typed) => typed.trim().slice(0, 4)}
          style={styles.half}
        />
      </View>
      {expiryNotice}
      <FormField
        control={control}
        name="name"
        label={t('booking.card.name')}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Text variant="small" color="soft">
        {last4 ? t('booking.card.consentFor', { last4 }) : t('booking.card.consent')} {t('booking.card.consentTerms')}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1, flexBasis: 115 },
})

export default CardFields
