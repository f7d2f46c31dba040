import { DATE_ORDERS, importProblems, type ImportResult } from '@rental/contract'
import { formatNumber, MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@rental/rules'
import { useState } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Choices from '@/components/Choices'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { pickFile } from '@/device/pickFile'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { fetchCarsCsv, importSheet, previewImport, type ChosenSheet } from '@/queries/fleet'
import { ApiError } from '@/services/apiError'
import { shareCsv } from '@/services/shareCsv'
import FormFooter from '../../common/FormFooter'
import Columns from '../shell/Columns'
import { SheetChanges, SheetProblems } from './SheetTables'

const LIMITS = { rows: formatNumber(MAX_SHEET_ROWS), megabytes: MAX_SHEET_BYTES / 2 ** 20 }

const describeCounts = ({ created, updated, unchanged }: ImportResult) =>
  t('office.sheet.counts', { created, updated, unchanged })

const FleetSheet = () => {
  const [sheet, setSheet] = useState<ChosenSheet>()
  const [result, setResult] = useState<ImportResult & { stored: boolean }>()
  const exporting = useWrite(async () => shareCsv('cars', await fetchCarsCsv()))
  const importing = useWrite(importSheet, {
    onDone: (done) => setResult({ ...done, stored: true }),
  })
  const previewing = useWrite(
    async (chosen: ChosenSheet) => {
      setSheet(chosen)
      setResult(undefined)
      importing.clearRefusal()
      if (chosen.file.size > MAX_SHEET_BYTES) {
        throw new ApiError(413, { code: 'too_large', message: t('office.sheet.tooLarge', LIMITS) })
      }
      return previewImport(chosen)
    },
    { onDone: (preview) => setResult({ ...preview, stored: false }) },
  )

  const choose = async () => {
    const file = await pickFile(['.csv', '.xlsx', '.tsv', '.txt'])
    if (file) {
      await previewing.run({ file })
    }
  }

  const error = previewing.error ?? importing.error
  const { problems = [], needsDateOrder } = importProblems.safeParse(error instanceof ApiError && error.body).data ?? {}
  const name = sheet?.file.name ?? ''
  const ready = result && !result.stored && result.changes.length > 0 && problems.length === 0

  return (
    <Screen
      wide
      footer={
        <FormFooter
          label={t('office.sheet.import')}
          busy={importing.busy}
          refusal={undefined}
          disabledReason={!ready && t('office.sheet.chooseFirst')}
          onPress={() => sheet && importing.run(sheet)}
        />
      }
    >
      <Columns>
        <Card title={t('office.sheet.exportTitle')}>
          <Text>{t('office.sheet.exportAbout')}</Text>
          <Button
            small
            variant="secondary"
            icon="download"
            label={t('office.sheet.export')}
            busy={exporting.busy}
            onPress={exporting.run}
          />
          <Notice tone="danger" message={exporting.refusal} />
        </Card>
        <Card title={t('office.sheet.importTitle')}>
          <Text>{t('office.sheet.importAbout', LIMITS)}</Text>
          <Button
            small
            variant="secondary"
            icon="upload-file"
            label={t('office.sheet.choose')}
            busy={previewing.busy}
            disabled={importing.busy}
            onPress={() => void choose()}
          />
        </Card>
      </Columns>
      <Notice
        tone="danger"
        title={t('office.sheet.refused', { name })}
        message={problems.length > 0 ? t('office.sheet.mend') : (previewing.refusal ?? importing.refusal)}
      />
      {sheet && !result?.stored && !importing.busy && (needsDateOrder || sheet.dateOrder) && (
        <Card title={t('office.sheet.dateOrder')}>
          <Choices
            label={t('office.sheet.dateOrder')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`office.sheet.dateOrders.${value}`) }))}
            value={sheet.dateOrder}
            onChange={(dateOrder) => previewing.run({ ...sheet, dateOrder })}
          />
        </Card>
      )}
      {problems.length > 0 && <SheetProblems problems={problems} />}
      {result && problems.length === 0 && (
        <>
          <Notice
            tone={result.stored ? 'success' : 'info'}
            title={result.stored ? t('office.sheet.imported', { name }) : name}
            message={describeCounts(result)}
          />
          {!result.stored && <SheetChanges {...result} />}
        </>
      )}
    </Screen>
  )
}

export default FleetSheet
