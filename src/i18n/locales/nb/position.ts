import type { Translation } from '../../translation';
import type { position as english } from '../en/position';

export const position: Translation<typeof english> = {
  position: {
    accuracy: 'GPS {{accuracy}}',
    gps: 'GPS',
    noGps: 'Ingen GPS',
    uncertain: 'usikker',
    estimated: 'anslått',
    lastKnown: 'sist kjent',
    ageSeconds: '{{count}} s siden',
    ageMinutes: '{{count}} min siden',
    ageHours: '{{count}} t siden',
    sideUnknown: 'Ukjent side',
    ascending: 'med metreringsretningen',
    descending: 'mot metreringsretningen',
    noMeter: 'Vegen er ikke metrert',
    speed: 'Fart {{speed}} {{unit}}',
    speedUnknown: 'Ukjent fart',
    showMap: 'Åpne stort kart',
    navigate: 'Naviger',
    waitingTitle: 'Finner posisjonen din',
    waitingMessage: 'Det går raskest utendørs, med fri sikt til himmelen.',
    loadingTitle: 'Henter vegene rundt deg',
    loadingMessage: 'Referansen vises om et øyeblikk.',
    noRoadTitle: 'Ingen veg innenfor 50 m',
    noRoadMessage: 'Du kan fortsatt lagre koordinatene og ta bilder.',
    noDataTitle: 'Ingen vegdata her',
    noDataMessage:
      'Referansen vises når vegene her er lastet ned. Du kan fortsatt lagre koordinatene.',
    lostTitle: 'Mistet GPS-signalet',
    lostMessage: 'Koordinatene ble målt for {{age}}. Finn et sted med fri sikt til himmelen.',
    outsideTitle: 'Utenfor støttet vegnett',
    outsideMessage:
      'Rodestein dekker vegene i Fastlands-Norge. Lagrede referanser er tilgjengelige overalt.',
  },
  locationAccess: {
    deniedTitle: 'Ingen tilgang til posisjon',
    deniedMessage:
      'Rodestein trenger posisjonen din for å vise vegsystemreferansen der du er. Gi tilgang i Innstillinger.',
    approximateTitle: 'Nøyaktig posisjon er av',
    approximateMessage:
      'En omtrentlig posisjon kan ikke skille én veg fra en annen. Slå på nøyaktig posisjon i Innstillinger.',
    servicesDisabledTitle: 'Stedstjenester er av',
    servicesDisabledMessage:
      'Posisjon er slått av for hele telefonen. Slå den på i Innstillinger for å se vegsystemreferansen.',
  },
  override: {
    choose: 'Velg veg',
    caption: 'Veger innenfor 50 m fra deg',
    emptyTitle: 'Ingen veger å velge',
    emptyMessage: 'Veger vises her når du er nærmere enn 50\u00a0m.',
    predicted: 'Foreslått',
    chosen: 'Valgt',
    pinned: 'Veg valgt av deg',
    release: 'Frigi',
    releaseToAutomatic: 'Velg veg automatisk',
    releasedTitle: 'Tilbake til automatisk valg',
    releasedMessage: 'Du er mer enn 100 m fra vegen du valgte.',
    alternative: 'Eller {{reference}}?',
    switchTo: 'Bytt til {{reference}}',
    north: 'Nordgående',
    east: 'Østgående',
    south: 'Sørgående',
    west: 'Vestgående',
    twoWay: 'Tovegs',
  },
};
