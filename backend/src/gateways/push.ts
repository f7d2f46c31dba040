export interface Push {
  to: string
  title: string
  body: string
  data: { bookingId?: string; action?: string }
  /** Names the buttons that the app has registered for it. */
  categoryId?: string
  /** For how many seconds it waits for a phone that is off. Without this it would wait four weeks. */
  ttl: number
}

export interface Pusher {
  /** Answers the relay's ticket, or null when the token is dead. Throws when another try may succeed. */
  send(push: Push): Promise<string | null>
  /** Of these tickets, the ones that were not delivered, each with whether its token is dead. */
  failures(tickets: string[]): Promise<{ ticket: string; cause: string; dead: boolean }[]>
}
