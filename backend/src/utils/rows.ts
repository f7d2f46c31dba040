import { notFound } from './refusal'

export const first = <Row>(rows: Row[]) => rows.at(0)

export const hasRows = (rows: unknown[]) => rows.length > 0

/** The first row, or 404. */
export const found = <Row>([row]: (Row | undefined)[]): Row => {
  if (row === undefined) {
    throw notFound()
  }
  return row
}
