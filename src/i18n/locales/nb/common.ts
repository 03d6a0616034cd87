import type { Translation } from '../../translation';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  common: {
    back: 'Tilbake',
    cancel: 'Avbryt',
    clearSearch: 'Tøm søket',
    close: 'Lukk',
    delete: 'Slett',
    dismiss: 'Lukk vinduet',
    failureTitle: 'Noe gikk galt',
    failureMessage: 'Lagrede referanser og bilder er trygge. Prøv igjen.',
    hidePassword: 'Skjul passord',
    openSettings: 'Åpne Innstillinger',
    retry: 'Prøv igjen',
    showPassword: 'Vis passord',
  },
  tabs: {
    Navigate: 'Naviger',
    Saved: 'Lagret',
    Position: 'Posisjon',
    Offline: 'Fylker',
    Settings: 'Oppsett',
    LockedLicense: 'Lisens',
  },
  roadCategory: {
    E: 'Europaveg',
    R: 'Riksveg',
    F: 'Fylkesveg',
    K: 'Kommunal veg',
    P: 'Privat veg',
    S: 'Skogsveg',
  },
  road: {
    bridge: 'Bru',
    tunnel: 'Tunnel',
    ramp: 'Rampe',
    roundabout: 'Rundkjøring',
    footCycle: 'Gang- og sykkelveg',
    ferry: 'Ferje',
    sideFacility: 'Sideanlegg',
    underConstruction: 'Under bygging',
    unnumbered: 'Veg uten nummer',
    left: 'Venstre side',
    right: 'Høyre side',
    copy: 'Kopier referanse',
    copied: 'Referansen er kopiert',
  },
  speedUnit: {
    metric: 'km/t',
    imperial: 'mph',
  },
  map: {
    recenter: 'Sentrer på min posisjon',
  },
};
