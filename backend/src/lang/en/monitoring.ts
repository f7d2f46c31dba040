export const refusals = {
  not_ready: 'The server cannot serve a rental just now.',
  photos_unavailable: 'We cannot store photos just now. The fault is ours. Try again in a few minutes.',
}

export const texts = {
  names: {
    database: 'The database',
    cars: 'Traccar',
    photos: 'The photo store',
    bank: 'The bank',
    mail: 'The mail server',
  },
  effects: {
    database: 'Nobody can book, lock or unlock.',
    cars: 'No car can be locked or unlocked.',
    photos: 'Nobody can send documents, check in or check out.',
    bank: 'Nobody can pay, and refunds are waiting.',
    mail: 'Emails are waiting, sign-up codes among them.',
  },
  settings: {
    database: 'DATABASE_URL',
    cars: 'TRACCAR_URL',
    photos: 'PHOTO_DIR or the S3 settings',
    bank: 'POWERTRANZ_URL',
    mail: 'SMTP_HOST, SMTP_PORT and SMTP_SECURITY',
  },
  failing: '%{name} is failing',
  failingSubject: 'Service alert: %{heading}',
  since: 'It began on %{time}. You will be told when it works again.',
  recovered: '%{name} works again',
  recoveredSubject: 'Recovered: %{heading}',
  wasFailing: '%{name} was failing from %{from} to %{to}.',
  noPhone:
    'Since %{date} no fleet manager is signed in on a phone, so an alert would wake nobody. Sign in to the app again.',
  lookAt: '%{problem} Look at the service, and at %{settings}.',
  problems: {
    refused: 'Nothing is listening at its address.',
    unknownHost: 'Its host name was not found.',
    timedOut: 'It did not answer in time.',
    notTls: 'It does not speak TLS on that port.',
    certificate: 'Its certificate was not accepted (%{detail}).',
    other: 'It answered with an error (%{detail}).',
  },
  bank: {
    credentials:
      'PowerTranz refuses our merchant ID or password. Check POWERTRANZ_ID, POWERTRANZ_PASSWORD and POWERTRANZ_GATEWAY_KEY, and that they belong to POWERTRANZ_URL.',
    staging: 'POWERTRANZ_URL is the staging gateway, which approves test cards and takes no real money.',
  },
  cars: {
    token: 'Traccar refuses TRACCAR_TOKEN. Make a new token there, with a distant expiry.',
    expired: 'TRACCAR_TOKEN expired on %{time}. Make a new token in Traccar, with a distant expiry.',
    expiring: 'TRACCAR_TOKEN expires on %{time}, and then no car will unlock. Make a new token in Traccar.',
    limited:
      'The user of TRACCAR_TOKEN may not send commands. In Traccar, turn Limit Commands off for it and the server.',
    noReports:
      'The user of TRACCAR_TOKEN may not run reports, so a lost reply of a car cannot be fetched. In Traccar, turn Disable Reports off.',
    unlinked: 'Traccar has no enabled tracker for %{plates}. Add each there, and link it to the user of TRACCAR_TOKEN.',
    noModel:
      'In Traccar, set the model of the tracker in %{plates}, such as FMC130. Without it no odometer is reported.',
  },
  photos: {
    full: 'The disk of PHOTO_DIR is full. Free some space, or enlarge it.',
    notWritable: 'The server may not write to PHOTO_DIR. Check its owner, and that its disk is not read-only.',
    gone: 'The folder PHOTO_DIR has gone. Check that its disk is mounted.',
    refused:
      'S3 refused a %{method} with %{status} %{code}. Check the S3 settings, and that the key may put, get and delete objects.',
    altered: 'A file that was just stored could not be read back.',
  },
  mail: {
    refused: 'The mail server refuses our mail. Check MAIL_FROM, SMTP_USER and SMTP_PASSWORD. It said: %{words}',
    noMailbox: "The mail server knows no mailbox for the first fleet manager's address, so alerts will not reach it.",
  },
}
