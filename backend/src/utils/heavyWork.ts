import pLimit from 'p-limit'

/**
 * Hashing and image work share Node's four worker threads with files, DNS and signatures. They get two, so an unlock
 * never queues behind them.
 */
export const heavyWork = pLimit(2)
