// Model-written. LOOK.md lists the trade's words that it keeps to.
import type { Catalogue } from './keys';

export const de: Catalogue = {
  language: {
    name: 'Deutsch',
    notDownloaded: 'Diese Sprache konnte nicht geladen werden. Prüf deine Verbindung und lade die Seite neu',
  },

  format: { decimalMark: ',', money: '{{amount}}\u00a0€', quoted: '„{{text}}“' },

  time: {
    locale: 'de-DE',
    months: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
    datePattern: 'D. MMMM YYYY',
    monthPattern: 'MMMM YYYY',
    clockPattern: 'HH:mm',
    today: 'Heute',
    yesterday: 'Gestern',
    justNow: 'gerade eben',
    ago: {
      minutes: 'vor {{count}} Min.',
      hours: 'vor {{count}} Std.',
      days: { one: 'vor {{count}} Tag', other: 'vor {{count}} Tagen' },
      months: 'vor {{count}} Mon.',
      years: { one: 'vor {{count}} Jahr', other: 'vor {{count}} Jahren' },
    },
    tomorrow: 'Morgen',
    weekdays: 'So Mo Di Mi Do Fr Sa',
    dayPattern: 'D.M.',
  },

  site: { purpose: 'Kaufe, verkaufe und tausche gebrauchte Konsolenspiele in deiner Nähe.' },

  ui: {
    close: 'Schließen',
    back: 'Zurück',
    cancel: 'Abbrechen',
    next: 'Weiter',
    continue: 'Weiter',
    done: 'Fertig',
    save: 'Speichern',
    edit: 'Bearbeiten',
    change: 'Ändern',
    choose: 'Wählen',
    discard: 'Verwerfen',
    undo: 'Rückgängig',
    share: 'Teilen',
    notNow: 'Jetzt nicht',
    tryAgain: 'Erneut versuchen',
    sendAgain: 'Erneut senden',
    showMore: 'Mehr anzeigen',
    showLess: 'Weniger anzeigen',
    loading: 'Wird geladen',
    clearSearch: 'Suche löschen',
    waiting: '{{name}}, {{count}} offen',
    new: '{{count}} neu',
    characters: '{{length}} von {{max}} Zeichen',
    fieldAbove: 'Bitte prüf das markierte Feld weiter oben',
    unknownError: 'Etwas ist schiefgelaufen. Versuch es noch einmal',
    stale: {
      offline: 'Du bist offline. Das ist der letzte Stand.',
      failed: 'Aktualisieren fehlgeschlagen. Das ist der letzte Stand.',
      slow: 'Lädt noch. Das ist der letzte Stand.',
    },
    screenFailed: {
      download: 'Diese Seite konnte nicht geladen werden. Prüf deine Verbindung',
      crash: 'Diese Seite wurde wegen eines Fehlers in der App beendet',
    },
    advertisement: 'Werbung',
    opensNewTab: '{{name}} (öffnet einen neuen Tab)',
  },

  screen: {
    Browse: 'Stöbern',
    Wishlist: 'Wunschliste',
    Offers: 'Angebote',
    MyAds: 'Meine Anzeigen',
    Account: 'Konto',
    Ad: 'Anzeige',
    Game: 'Spiel',
    Conversation: 'Nachrichten',
    Member: 'Mitglied',
    Wish: 'Jetzt zu haben',
    Swaps: 'Tauschtreffer',
    Wizard: 'Spiel verkaufen',
    SellSeveral: 'Mehrere verkaufen',
    Terms: 'Nutzungsbedingungen',
    Privacy: 'Datenschutz',
    Imprint: 'Impressum',
    Moderation: 'Moderation',
    Case: 'Meldung',
  },

  tab: {
    Browse: 'Stöbern',
    Wishlist: 'Wünsche',
    Offers: 'Angebote',
    MyAds: 'Anzeigen',
    sell: 'Verkaufen',
  },

  device: {
    offline: 'Du bist offline. Prüf deine Verbindung und versuch es noch einmal',
    storageFull: 'Auf diesem Gerät konnte nicht gespeichert werden. Ist der Speicher voll?',
    linkCopied: 'Link kopiert',
    cannotShare: 'Teilen geht hier nicht. Der Link lautet {{url}}',
    cameraRefused: 'Kein Zugriff auf die Kamera',
    allowCamera: 'Erlaube ihn in den Einstellungen oder wähle ein Foto aus der Galerie.',
    openSettings: 'Einstellungen öffnen',
    picker: {
      permission: 'Erlaube in den Einstellungen den Zugriff auf Kamera und Fotos',
      camera_unavailable: 'Dieses Gerät hat keine Kamera. Wähle ein Foto aus der Galerie',
      others: 'Das Foto ließ sich nicht öffnen. Versuch ein anderes',
    },
    photoGone: 'Dieses Foto ist nicht mehr auf dem Gerät. Entferne es und füge es neu hinzu',
    photoUnreadable: 'Dieser Browser kann die Datei nicht als Bild öffnen. Wähle ein JPEG oder PNG',
  },

  place: {
    label: 'PLZ oder Ort',
    missing: 'Gib deine PLZ oder deinen Ort ein',
    chooseFromList: 'Wähle deinen Ort aus der Liste',
    use: 'Diesen Ort nehmen',
  },

  account: {
    displayName: 'Anzeigename',
    displayNameHint: 'Steht bei deinen Anzeigen, Angeboten, Bewertungen und auf deiner Profilseite',
    placeHint: 'Andere sehen den Ort und können aus Entfernungen das PLZ-Gebiet erkennen. Nur der Ort verrät weniger',
    saveProfile: 'Profil speichern',
    introduce: 'Sag den anderen, wer du bist',
    checkMail: 'Schau in dein Postfach',
    noPassword:
      'Wir schicken dir einen Code per E-Mail, ein Passwort brauchst du nicht. Bist du neu hier, legen wir damit dein Konto an.',
    code: 'Code',
    email: 'E-Mail-Adresse',
    signIn: 'Anmelden',
    sendCode: 'Code senden',
    changeAddress: 'Adresse ändern',
    acceptTerms: 'Wenn du fortfährst, akzeptierst du die Nutzungsbedingungen.',
    sendingCode: 'Der Code geht an {{email}} …',
    codeSent: 'Wir haben einen sechsstelligen Code an {{email}} geschickt.',
    codeSentAgain: 'Wir haben noch eine E-Mail mit einem Code an {{email}} geschickt.',
    codeDelayed: 'Unsere E-Mails gehen gerade nicht raus. Wir versuchen es zehn Minuten lang weiter.',
    codeFailed: 'Wir konnten keinen Code an {{email}} schicken. Prüf die Adresse und versuch es noch einmal.',
    codeGone: 'Dieser Code wurde schon benutzt oder ist abgelaufen. Fordere einen neuen an.',
    demoSendsNoMail: 'Diese Demo verschickt keine E-Mails. Dein Code erscheint im Terminal, in dem sie läuft.',
    serverSendsNoMail: 'Dieser Server verschickt keine E-Mails. Dein Code erscheint im Terminal, in dem er läuft.',
    suspended: 'Dein Konto ist gesperrt',
    suspendedSince:
      'Seit dem {{date}} kannst du nichts verkaufen, anbieten oder schreiben. Deine Daten kannst du weiterhin herunterladen oder löschen.',
    reason: 'Grund: {{reason}}',
    howToObject:
      'Wenn das ein Irrtum ist, kannst du innerhalb von {{days}} Tagen widersprechen. Schreib an die Adresse im Impressum.',
    openImprint: 'Impressum öffnen',
    sessionEnded: 'Deine Sitzung ist abgelaufen. Melde dich neu an',
  },

  game: {
    label: 'Spiel',
    count: { one: '{{count}} Spiel', other: '{{count}} Spiele' },
    platform: 'Plattform',
    itsPlatform: 'Plattform des Spiels',
    anyPlatform: 'Jede Plattform',
    morePlatforms: 'Mehr Plattformen',
    otherPlatforms: 'Andere',
    otherConsole: 'Andere Konsole',
    titleOn: '{{title}} für {{platform}}',
    title: 'Titel',
    provisional: 'Noch nicht im Katalog',
    cover: 'Cover von {{title}}',
    about: 'Über das Spiel',
    playVideo: 'Video abspielen',
    video: 'Video {{number}}',
    videoFrame: 'Video zum Spiel',
    fromIgdb: 'Spielinformationen von IGDB.com',
    allCopies: 'Alle Exemplare und Preise',
    showingResultsFor: 'Ergebnisse für „{{text}}“',
    find: 'Spiel finden',
    noneInEdition: 'Keins in dieser Ausgabe ({{edition}}). Andere Exemplare von „{{text}}“',
    findVideo: 'Video auf YouTube suchen',
    fromWikipedia: 'Aus Wikipedia, CC BY-SA 4.0',
  },

  picker: {
    search: 'Im Katalog suchen',
    choose: 'Spiel wählen',
    all: 'Alle',
    allPlatforms: 'Auf allen Plattformen suchen',
    notFound: 'Spiel nicht gefunden',
    notFoundOn: 'Spiel für {{platform}} nicht gefunden',
    notFoundThere: 'Spiel für diese Plattform nicht gefunden',
    showOn: 'Für {{names}} zeigen',
    showOnAndMore: 'Für {{names}} und weitere zeigen',
    notInList: 'Nicht dabei?',
    request: 'Vorschlagen',
    requestEffect: 'Wir schreiben dir, sobald das Spiel im Katalog ist.',
    requested: 'Danke. Dein Vorschlag ist angekommen: {{game}}',
    optionalPlatform: 'Plattform (optional)',
    titleHint: 'Vollständig, wie auf der Hülle',
    sell: {
      anyway: 'Trotzdem einstellen',
      effect:
        'Deine Anzeige geht sofort online. Bei einem Spiel, das wir noch nicht kennen, braucht sie ein Foto deines Exemplars.',
    },
    want: { anyway: 'Trotzdem nennen', effect: 'Deine Anzeige sucht das Spiel unter diesem Titel.' },
    offer: { anyway: 'Trotzdem anbieten', effect: 'Der Verkäufer sieht dein Spiel unter diesem Titel.' },
    wish: { anyway: 'Trotzdem merken', effect: 'Deine Wunschliste achtet auf Anzeigen mit diesem Titel.' },
    haveAList: 'Du hast eine Liste?',
    pasteIt: 'Einfügen',
    yourList: 'Deine Liste',
    listHint: 'Ein Spiel pro Zeile, gern mit Plattform, Zustand und Preis. Zellen aus einer Tabelle gehen auch',
    chooseFile: 'CSV-Datei wählen',
    readList: 'Liste lesen',
    noGameInList: 'Keine dieser Zeilen nennt ein Spiel',
    doubtful: {
      one: '{{count}} Zeile ist unklar. Tippe auf das gemeinte Spiel',
      other: '{{count}} Zeilen sind unklar. Tippe jeweils auf das gemeinte Spiel',
    },
    skipped: { one: '{{count}} Zeile nennt kein Spiel:', other: '{{count}} Zeilen nennen kein Spiel:' },
    isItThis: 'Ist es dieses Spiel? Prüfe danach die Angaben',
    whichIsIt: 'Welches Spiel ist es?',
    leaveOut: '{{line}} weglassen',
  },

  condition: {
    label: 'Zustand',
    new_sealed: { label: 'Neu, OVP', hint: 'Nie geöffnet, noch eingeschweißt' },
    like_new: { label: 'Wie neu', hint: 'Vollständig, ohne Spuren an Spiel oder Hülle' },
    good: { label: 'Gut', hint: 'Leichte Gebrauchsspuren, läuft einwandfrei' },
    worn: { label: 'Abgenutzt', hint: 'Deutliche Spuren oder kaputte Hülle, läuft aber' },
    disc_only: { label: 'Nur Spiel', hint: 'Das Spiel ohne Hülle oder OVP' },
    disc: { label: 'Nur Disc', hint: 'Die Disc ohne Hülle' },
    cartridge: { label: 'Nur Modul', hint: 'Das Modul ohne Hülle oder OVP' },
  },

  method: { sale: 'Verkauf', exchange: 'Tausch', in_person: 'Abholung', cod: 'Nachnahme' },

  ad: {
    count: { one: '{{count}} Anzeige', other: '{{count}} Anzeigen' },
    price: 'Preis',
    priceOrOffer: '{{price, money}} VB',
    offersFrom: 'VB, ab {{price, money}}',
    offersOnly: 'VB',
    asking: 'Preisvorstellung {{price, money}}',
    priceMode: { fixed: 'Festpreis', offers: 'Verhandlungsbasis (VB)', swap: 'Nur Tausch' },
    exchangeFor: 'Tausch gegen {{game}}',
    exchangeForAny: 'Tausch gegen jedes Spiel',
    topUpBy: {
      seller: 'Der Verkäufer zahlt {{amount, money}} dazu',
      buyer: 'Der Käufer zahlt {{amount, money}} dazu',
    },
    deliveryCosts: 'Versand {{amount, money}}',
    freeDelivery: 'Versand kostenlos',
    kmAway: '{{km}} km entfernt',
    posted: 'Eingestellt am {{date}}',
    fromSeller: 'Beschreibung',
    reserved: 'Reserviert',
    expired: 'Abgelaufen',
    takenDown: 'Ausgeblendet',
    state: {
      paused: 'Anzeige pausiert',
      sold: 'Verkauft',
      hidden: 'Anzeige ausgeblendet',
      deleted: 'Anzeige gelöscht',
    },
    pendingOffers: { one: '{{count}} offenes Angebot', other: '{{count}} offene Angebote' },
    expiredCount: {
      one: '{{count, number}} Anzeige ist abgelaufen',
      other: '{{count, number}} Anzeigen sind abgelaufen',
    },
    loading: 'Anzeigen werden geladen',
    gone: 'Diese Anzeige gibt es nicht mehr',
    browse: 'Anzeigen ansehen',
    onSale: 'Zu haben',
    region: 'Region',
    withManual: 'Mit Anleitung',
    withoutManual: 'Ohne Anleitung',
    adultsOnly: 'Nur für Erwachsene. Dein Alter wird geprüft, auch beim Versand',
    dropped: {
      unknown: '{{title}} ist vielleicht schon online. Wir prüfen das',
      live: '{{title}} ist doch online. Lösche die Anzeige, wenn du sie nicht willst',
      unpublished: '{{title}} wurde nicht veröffentlicht',
    },
    justIn: 'Neu dabei',
  },

  gallery: {
    label: 'Bilder',
    photo: 'Foto des Verkäufers',
    screenshot: 'Screenshot',
    open: '{{picture}} im Vollbild öffnen',
    show: '{{picture}} zeigen',
    previous: 'Vorheriges Bild',
    next: 'Nächstes Bild',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    notLoaded: 'Dieses Bild ist noch nicht geladen',
    plainPhoto: 'Foto',
    photoOf: 'Foto {{number}} von {{total}}',
  },

  adForm: {
    newGameNeedsPhoto: 'Dieses Spiel kennen wir noch nicht, deshalb braucht deine Anzeige ein Foto deines Exemplars.',
    anotherPlatform: 'Andere Plattform',
    edition: 'Edition (optional)',
    editionHint: 'Zum Beispiel Steelbook oder Collector’s Edition',
    exchange: {
      off: { label: 'Kein Tausch', hint: 'Nur gegen Geld' },
      any: { label: 'Jedes Spiel', hint: 'Andere können ein Spiel ihrer Wahl anbieten' },
      specific: { label: 'Ein bestimmtes Spiel', hint: 'Nur das, das du nennst' },
    },
    wantedGame: 'Gesuchtes Spiel',
    iPay: 'Ich zahle',
    buyerPays: 'Der Käufer zahlt',
    meetIn: 'Ihr trefft euch in {{town}}',
    meetAtHome: 'Ihr trefft euch in deinem Ort',
    codHint: 'Du verschickst, der Käufer zahlt beim Zusteller',
    deliveryCost: 'Versandkosten',
    deliveryCostHint: '0 für kostenlosen Versand',
    place: 'Standort des Spiels',
    placeHint: 'Käufer sehen den Ort und können aus Entfernungen das PLZ-Gebiet erkennen. Nur der Ort verrät weniger',
    photos: 'Fotos ({{count}} von {{max}})',
    photoHint: 'Zeig Hülle und Spiel. Standortdaten entfernen wir aus den Fotos.',
    neededPhotoHint:
      'Dieses Spiel braucht mindestens eins. Zeig Hülle und Spiel. Standortdaten entfernen wir aus den Fotos.',
    photosLeftOut: 'Eine Anzeige kann {{max}} Fotos haben, die übrigen wurden weggelassen',
    photoRefused: 'Foto {{number}}: {{reason}}',
    takePhoto: 'Foto machen',
    fromLibrary: 'Aus Galerie',
    yourPhoto: 'Dein Foto {{number}}',
    uploadingPhoto: 'Foto {{number}} wird hochgeladen',
    retry: 'Nochmal',
    retryPhoto: 'Foto {{number}} nochmal hochladen',
    removePhoto: 'Foto {{number}} entfernen',
    uploading: 'Fotos laden hoch …',
    description: 'Beschreibung (optional)',
    descriptionHint: 'Die Spielbeschreibung ergänzen wir. Erzähl hier von deinem Exemplar',
    draftSaved: 'Gespeichert',
    offline: 'Du bist offline. Dein Entwurf ist auf diesem Gerät gespeichert.',
    publishing: '{{number}} von {{total}} wird eingestellt …',
    live: { one: 'Deine Anzeige ist online', other: '{{count}} Anzeigen sind online' },
    needsAnotherLook: 'Sieh dir deinen Entwurf noch einmal an. Er liegt unter „Meine Anzeigen“',
    noAnswer:
      'Der Server hat nicht geantwortet, vielleicht ist nichts angekommen. Du kannst es gefahrlos noch einmal versuchen',
    youAdd: 'Du zahlst {{amount}} dazu',
    buyerAdds: 'Der Käufer zahlt {{amount}} dazu',
    atLeast: 'Mindestens {{amount}}',
    minOffer: 'Mindestangebot (optional)',
    minOfferHint: 'Käufer sehen es und können nicht weniger bieten',
    region: 'Region (optional)',
    manual: 'Anleitung (optional)',
    rating: 'Altersfreigabe auf der Hülle (optional)',
    addRating: 'Altersfreigabe angeben',
    ratedByCatalogue: 'Laut Katalog hat dieses Spiel {{rating}}',
    correctTitle: 'Titel korrigieren',
    photoAdvice: 'Ab 50 € sehen Interessierte gern ein Foto des Exemplars',
    photoWaits:
      'Ein Foto wartet auf die Verbindung und wird dann von selbst hochgeladen. Entferne es, um ohne es fortzufahren',
    photoHindered: 'Ein Foto wurde nicht hochgeladen: {{reason}}. Versuch es erneut oder entferne es',
    regionName: { pal: 'PAL (Europa)', ntsc_u: 'NTSC-U (Amerika)', ntsc_j: 'NTSC-J (Japan)' },
  },

  prices: {
    sold: {
      label: 'Verkauft für',
      basis: { one: '{{count, number}} Deal', other: '{{count, number}} Deals' },
    },
    asking: {
      label: 'Angeboten für',
      basis: { one: '{{count, number}} Anbieter', other: '{{count, number}} Anbieter' },
    },
    wantedBy: { one: '{{count, number}} Person sucht es', other: '{{count, number}} Personen suchen es' },
    grade: { loose: 'Lose', boxed: 'In Hülle', sealed: 'In Folie' },
  },

  offer: {
    make: { buy: 'Für {{price, money}} kaufen', price: 'Preis vorschlagen', exchange: 'Tausch vorschlagen' },
    send: 'Angebot senden',
    sent: 'Angebot gesendet',
    askToBuy: 'Kauf anfragen',
    askedToBuy: 'Kauf angefragt',
    signIn: 'Melde dich an, um ein Angebot zu machen',
    effect: 'Wenn {{name}} annimmt, seht ihr gegenseitig eure E-Mail-Adressen. Der Marktplatz verwahrt kein Geld.',
    yourPrice: 'Dein Preis',
    withoutDelivery: 'Ohne Versand, der kommt noch dazu',
    message: 'Nachricht (optional)',
    handover: 'Übergabe',
    topUp: 'Zuzahlung',
    optionalTopUp: 'Zuzahlung (optional)',
    topUpHint: 'Geld, das den Tausch ausgleicht',
    topUpAsStated: 'Wie in der Anzeige angegeben',
    topUpSuggested: 'Vorschlag aus den beiden Preisen: {{theirs, money}} und {{mine, money}}',
    whoPays: 'Wer zahlt dazu?',
    payer: { me: 'Du zahlst', them: 'Du bekommst' },
    youPay: 'Du zahlst {{amount, money}}',
    youGet: 'Du bekommst {{amount, money}}',
    noMoney: 'Ohne Zuzahlung',
    total: 'Gesamt',
    newTotal: 'Neue Summe',
    exchangeFor: 'Tausch gegen',
    offeredCopy: '{{title}} ({{platform}}, {{condition}})',
    party: { buyer: 'Käufer', seller: 'Verkäufer' },
    yourGame: 'Dein Spiel',
    yourAds: 'Deine Anzeigen',
    bothReserved: 'Wird der Tausch angenommen, sind die Anzeigen beider Seiten reserviert',
    offerOwnAd: 'Eine deiner Anzeigen anbieten',
    anotherCopy: 'Anderes Exemplar',
    anotherGame: 'Anderes Spiel',
    youHaveAnAd: 'Du hast eine Anzeige für dieses Spiel',
    onlyThisGame: 'Getauscht wird nur gegen dieses Spiel',
    onlyThisGameOn: 'Getauscht wird nur gegen dieses Spiel für {{platform}}',
    itsCondition: 'Zustand des Spiels',
    yourAdFor: 'Deine Anzeige für {{title}}',
    theirAdFor: 'Anzeige von {{name}} für {{title}}',
    yours: { first: 'Dein Angebot', counter: 'Dein Gegenangebot' },
    theirs: { first: 'Angebot von {{name}}', counter: 'Gegenangebot von {{name}}' },
    yourTurn: 'Du bist dran',
    status: {
      pending: 'Offen',
      accepted: 'Angenommen',
      declined: 'Abgelehnt',
      countered: 'Gegenangebot',
      withdrawn: 'Zurückgezogen',
      expired: 'Abgelaufen',
      completed: 'Abgeschlossen',
      calledOff: 'Abgesagt',
      ended: 'Beendet',
      disputed: 'Widersprochen',
    },
    counter: 'Gegenangebot',
    counterTitle: 'Gegenangebot',
    sendCounter: 'Gegenangebot senden',
    counterSent: 'Gegenangebot gesendet',
    counterEffect:
      'Das ersetzt das Angebot von {{name}}. Wird es angenommen, habt ihr einen Deal und seht eure E-Mail-Adressen.',
    counterEffectOnTwoAds:
      'Das ersetzt das Angebot von {{name}}. Wird es angenommen, sind beide Anzeigen reserviert und ihr seht eure E-Mail-Adressen.',
    accept: { label: 'Annehmen', question: 'Angebot annehmen?', counterQuestion: 'Gegenangebot annehmen?' },
    decline: { label: 'Ablehnen', question: 'Angebot ablehnen?', counterQuestion: 'Gegenangebot ablehnen?' },
    withdraw: {
      label: 'Zurückziehen',
      question: 'Angebot zurückziehen?',
      counterQuestion: 'Gegenangebot zurückziehen?',
    },
    acceptEffect: {
      buyer:
        '{{name}} bekommt eine E-Mail, und das Spiel ist für dich reserviert. Ihr seht gegenseitig eure E-Mail-Adressen.',
      seller: '{{name}} bekommt eine E-Mail, und das Spiel ist reserviert. Ihr seht gegenseitig eure E-Mail-Adressen.',
      bothAds:
        '{{name}} bekommt eine E-Mail, und beide Anzeigen sind reserviert. Ihr seht gegenseitig eure E-Mail-Adressen.',
      allAds:
        '{{name}} bekommt eine E-Mail, und alle diese Anzeigen sind reserviert. Ihr seht gegenseitig eure E-Mail-Adressen.',
    },
    otherIsMailed: '{{name}} bekommt eine E-Mail.',
    negotiationEnds: '{{name}} bekommt eine E-Mail, und die Verhandlung endet. Frühere Angebote gelten nicht wieder.',
    callOff: 'Absagen',
    callOffQuestion: 'Deal absagen?',
    keepDeal: 'Deal behalten',
    callOffEffect: {
      buyer: '{{name}} bekommt eine E-Mail, und das Spiel ist nicht mehr für dich reserviert.',
      seller: '{{name}} bekommt eine E-Mail, und das Spiel ist nicht mehr reserviert.',
      bothAds: '{{name}} bekommt eine E-Mail, und keine der beiden Anzeigen ist mehr reserviert.',
      allAds: '{{name}} bekommt eine E-Mail, und keine dieser Anzeigen ist mehr reserviert.',
    },
    onHold: 'Wartet',
    counterEffectOnHold:
      'Das ersetzt das Angebot von {{name}}. Annehmen geht gerade nicht, weil ein Spiel darin für einen anderen Deal reserviert ist.',
    noAnswer: 'Es kam keine Antwort. Ob es geklappt hat, siehst du, sobald du wieder online bist',
    backToList: 'Zurück zur Liste',
    alreadyOffered: 'Du hast zu dieser Anzeige schon ein Angebot gemacht',
    noLongerExchanges: 'Bei dieser Anzeige ist kein Tausch mehr möglich',
    yourStep: 'Du bist dran',
    andMore: { one: '{{title}} und {{count}} weiteres', other: '{{title}} und {{count}} weitere' },
    games: { one: '{{count}} Spiel', other: '{{count}} Spiele' },
    becauseOf: '{{title}}: {{text}}',
    several: 'Mehrere Spiele',
    addTheirs: 'Mehr von {{name}} dazunehmen',
    changeGames: 'Spiele von {{name}} ändern',
    addOwn: 'Noch eins von dir dazunehmen',
    yourGames: 'Deine Spiele',
    leaveOut: 'Weglassen',
    nothingToAdd: 'Keine weitere Anzeige passt zu diesem Angebot',
    goOn: 'Weiter',
    goOnWith: { one: 'Weiter mit {{count}} Spiel', other: 'Weiter mit {{count}} Spielen' },
    extraGone: 'Ein gewähltes Spiel ist nicht mehr zu haben und fällt weg',
    topUpAsBothState: 'Nach den Angaben in den Anzeigen',
    ratedAdult: 'Ab 18',
    iAmAdult: 'Ich bin mindestens 18',
    showAge: 'Nur für Erwachsene. Halte deinen Ausweis bereit, auch beim Versand',
    checkAge: {
      in_person: 'Lass dir vor der Übergabe den Ausweis zeigen',
      cod: 'Versende es nur mit Altersprüfung bei der Zustellung',
    },
  },

  ending: {
    sold: 'Das Spiel wurde verkauft.',
    offeredSold: 'Das zum Tausch angebotene Spiel wurde verkauft.',
    soldElsewhere: 'Das Spiel wurde an jemand anderen verkauft.',
    offeredSoldElsewhere: 'Das zum Tausch angebotene Spiel wurde an jemand anderen verkauft.',
    deleted: 'Der Verkäufer hat die Anzeige gelöscht.',
    offeredDeleted: 'Die zum Tausch angebotene Anzeige wurde gelöscht.',
    hidden: 'Die Anzeige wurde ausgeblendet.',
    offeredHidden: 'Die zum Tausch angebotene Anzeige wurde ausgeblendet.',
    changed: 'Der Verkäufer hat Spiel, Plattform, Zustand oder Edition der Anzeige geändert.',
    offeredChanged: 'Spiel, Plattform, Zustand oder Edition der zum Tausch angebotenen Anzeige haben sich geändert.',
    suspended: 'Der Marktplatz hat das andere Konto gesperrt. Schick kein Geld und kein Spiel.',
    accountDeleted: 'Das andere Konto wurde gelöscht.',
    corrected: 'Die Moderation hat die Plattform des Spiels korrigiert.',
    agreedOtherWay: 'Derselbe Tausch wurde bei der anderen Anzeige vereinbart.',
  },

  obstacle: {
    onlyBy: {
      seller: {
        accept: 'Nur der Verkäufer kann dieses Angebot annehmen',
        counter: 'Nur der Verkäufer kann ein Gegenangebot machen',
        decline: 'Nur der Verkäufer kann dieses Angebot ablehnen',
        withdraw: 'Nur der Verkäufer kann dieses Angebot zurückziehen',
      },
      buyer: {
        accept: 'Nur der Käufer kann dieses Angebot annehmen',
        counter: 'Nur der Käufer kann ein Gegenangebot machen',
        decline: 'Nur der Käufer kann dieses Angebot ablehnen',
        withdraw: 'Nur der Käufer kann dieses Angebot zurückziehen',
      },
    },
    already: {
      accepted: 'Dieses Angebot ist schon angenommen',
      declined: 'Dieses Angebot ist schon abgelehnt',
      countered: 'Zu diesem Angebot gibt es schon ein Gegenangebot',
      withdrawn: 'Dieses Angebot ist schon zurückgezogen',
      expired: 'Dieses Angebot ist schon abgelaufen',
    },
    sold: 'Dieses Spiel ist schon verkauft',
    fixedPrice: 'Zu einem Kauf zum Festpreis gibt es kein Gegenangebot',
    adGone: 'Diese Anzeige gibt es nicht mehr',
    offeredGameGone: 'Das angebotene Spiel ist nicht mehr zu haben',
    yoursReserved: 'Deine Anzeige ist für einen anderen Deal reserviert. Sag den zuerst ab',
    gameReserved: 'Das Spiel ist für jemand anderen reserviert. Du kannst annehmen, falls dieser Deal platzt',
    offeredGameReserved:
      'Das angebotene Spiel ist für jemand anderen reserviert. Du kannst annehmen, falls dieser Deal platzt',
  },

  rating: {
    rate: '{{name}} bewerten',
    question: 'Wie ist es gelaufen?',
    good: 'Gut',
    bad: 'Schlecht',
    words: 'Was sollten andere wissen? (optional)',
    effect:
      'Deine Bewertung ist öffentlich und endgültig. Sie steht mit deinem Namen auf der Profilseite und ersetzt eine frühere von dir.',
    publish: 'Bewertung abgeben',
    published: 'Bewertung veröffentlicht',
    yoursGood: 'Deine Bewertung: gut',
    yoursBad: 'Deine Bewertung: schlecht',
    removed: 'Die Moderation hat deine Bewertung entfernt',
  },

  member: {
    former: 'Ehemaliges Mitglied',
    since: 'Dabei seit {{month}}',
    noRecord: 'Noch keine Deals',
    noDeals: 'Noch keine Deals',
    noRatings: 'Noch keine Bewertungen',
    deals: { one: '{{count, number}} Deal', other: '{{count, number}} Deals' },
    goodRatings: { one: '{{count, number}} gute Bewertung', other: '{{count, number}} gute Bewertungen' },
    badRatings: { one: '{{count, number}} schlechte Bewertung', other: '{{count, number}} schlechte Bewertungen' },
    mixedRatings: '{{good}}, {{count, number}} schlechte',
  },

  wish: {
    add: 'Auf die Wunschliste',
    added: 'Auf deiner Wunschliste: {{terms}}',
    isWished: 'Auf deiner Wunschliste',
    signIn: 'Melde dich an, dann kommt das Spiel auf die Liste',
    show: 'Zur Wunschliste',
    upTo: 'bis {{price, money}}',
    within: 'bis {{km}} km',
    distance: 'Entfernung',
    noneOnSale: 'Gerade nicht zu haben',
    openToOffers: '{{count}} auf VB',
    onSaleFrom: '{{count}} ab {{price, money}}',
    matches: '{{count}} Treffer',
    manyMatches: '{{count}}+ Treffer',
    consentQuestion: 'Benachrichtigungen per E-Mail?',
    consentEffect:
      'Wir schreiben an {{email}}, wenn ein Spiel von deiner Wunschliste eingestellt wird: höchstens {{max}} E-Mails am Tag, den Rest in einer Zusammenfassung. Abbestellen kannst du sie im Konto oder in jeder dieser E-Mails.',
    noThanks: 'Nein danke',
    mailMe: 'Ja, bitte',
    boxedOnly: 'Nur mit Hülle',
    cheaper: 'Jetzt günstiger',
    aboveLimit: 'Über deinem Limit, aber VB',
    withinOf: 'bis {{km}} km um {{place}}',
  },

  safety: {
    report: 'Melden',
    reportThis: {
      ad: 'Anzeige melden',
      member: 'Mitglied melden',
      conversation: 'Unterhaltung melden',
      rating: 'Bewertung melden',
    },
    whatIsWrong: 'Was stimmt nicht?',
    note: 'Was sollten wir wissen? (optional)',
    email: 'Deine E-Mail-Adresse',
    emailHint: 'Für die Bestätigung und die Entscheidung',
    moderatorReads: 'Die Moderation liest diese Unterhaltung. Das Mitglied erfährt nicht, wer es gemeldet hat.',
    moderatorLooks: 'Die Moderation sieht sich das an. Das Mitglied erfährt nicht, wer es gemeldet hat.',
    send: 'Meldung senden',
    sent: 'Meldung gesendet',
    block: 'Blockieren',
    blockQuestion: '{{name}} blockieren?',
    blockToo: '{{name}} auch blockieren?',
    blockEffect:
      'Angebote, Nachrichten und Benachrichtigungen enden in beide Richtungen, und du siehst die Anzeigen nicht mehr. Offene Angebote und Deals zwischen euch enden endgültig. {{name}} bekommt dazu eine E-Mail, erfährt aber nichts von der Blockierung. Einen Deal könnt ihr beide noch bewerten.',
    blocked: '{{name}} ist blockiert',
    unblock: 'Freigeben',
    unblockName: '{{name}} freigeben',
    unblocked: '{{name}} ist nicht mehr blockiert',
  },

  reportReason: {
    fake: 'Betrug oder Fälschung',
    wrong_game: 'Falsches Spiel',
    offensive: 'Anstößig',
    other: 'Etwas anderes',
  },

  ground: {
    fakeAd: 'Die Anzeige sieht nach Betrug aus oder bietet eine Fälschung an.',
    wrongGame: 'Die Anzeige bietet nicht das genannte Spiel an.',
    offensiveAd: 'Die Anzeige enthält anstößige Wörter oder Bilder.',
    cheating: 'Du hast versucht, andere Mitglieder zu betrügen.',
    abuse: 'Du hast andere Mitglieder beleidigt oder belästigt.',
    spam: 'Du hast Spam verbreitet.',
    notAGame: 'Das ist kein Konsolenspiel.',
    offensiveTitle: 'Der Titel ist anstößig.',
    personalData: 'Die Bewertung gibt persönliche Daten preis.',
    offensiveRating: 'Die Bewertung beleidigt oder droht.',
    illegalGame: 'Dieses Spiel darf nicht öffentlich angeboten werden.',
  },

  invalid: {
    value: 'Dieser Wert ist ungültig',
    text: 'Gib einen Text ein',
    tooLong: 'Höchstens {{max}} Zeichen',
    tooShort: 'Mindestens {{min}} Zeichen',
    boolean: 'Verwende true oder false',
    oneOf: 'Verwende eins von: {{values}}',
    listOf: 'Gib eine kommagetrennte Liste an aus: {{values}}',
    numberRange: 'Gib eine Zahl von {{min}} bis {{max}} an',
    cursor: 'Übergib nextCursor von der vorigen Seite',
    amount: 'Gib einen Betrag ein',
    amountFormat: 'Gib einen Betrag ein, etwa 12,50',
    amountTooLong: 'Dieser Betrag ist zu lang',
    amountNegative: 'Ein Betrag kann nicht negativ sein',
    amountDecimals: 'Höchstens zwei Nachkommastellen',
    amountRange: 'Gib einen Betrag von {{min, money}} bis {{max, money}} ein',
    amountAmbiguous: 'Meinst du {{whole, money}} oder {{decimal, money}}? Gib den Betrag so ein',
    game: 'Wähle ein Spiel',
    platform: 'Wähle eine Plattform',
    condition: 'Wähle einen Zustand',
    title: 'Gib den Titel ein',
    priceMode: 'Wähle Festpreis, Verhandlungsbasis oder nur Tausch',
    priceRequired: 'Preis fehlt',
    minimumAbovePrice: 'Das Minimum darf nicht über deiner Preisvorstellung liegen',
    exchangeMode: 'Wähle off, any oder specific',
    wantedGame: 'Wähle das Spiel, das du suchst',
    topUpPayer: 'Wähle, wer dazuzahlt',
    place: 'Wähle einen Ort',
    noHandover: 'Wähle mindestens eine Art der Übergabe',
    deliveryCostRequired: 'Versandkosten fehlen',
    photoId: 'Gib Foto-IDs an',
    photoIds: 'Gib eine Liste von Foto-IDs an',
    tooManyPhotos: 'Eine Anzeige kann höchstens {{max}} Fotos haben',
    photoTwice: 'Dasselbe Foto ist zweimal angegeben',
    photoNeeded: 'Füge ein Foto hinzu, denn dieses Spiel ist noch nicht im Katalog',
    photoTooLarge: 'Ein Foto darf höchstens 10 MB groß sein',
    updatedAt: 'Gib updatedAt der Anzeige an',
    adChangedSince: 'Diese Anzeige wurde geändert, seit du sie bearbeitest',
    itemIsReserved:
      'Dieses Exemplar ist für einen Deal reserviert. Sag ihn ab, bevor du die Angaben zum Exemplar änderst',
    notEditable: {
      sold: 'Diese Anzeige ist verkauft und lässt sich nicht mehr bearbeiten',
      hidden: 'Diese Anzeige ist ausgeblendet und lässt sich nicht bearbeiten',
      deleted: 'Diese Anzeige ist gelöscht und lässt sich nicht mehr bearbeiten',
    },
    email: 'Gib eine E-Mail-Adresse ein, etwa name@example.com',
    code: 'Gib die sechs Ziffern aus der E-Mail ein',
    country: 'Verwende einen Ländercode aus zwei Buchstaben, etwa DE',
    termsVersion: 'Gib die Version der Nutzungsbedingungen als Text an',
    link: 'Gib das Geheimnis des Links an',
    home: 'Wähle deine PLZ oder deinen Ort',
    unknownPostcode: 'Diese PLZ kennen wir nicht. Versuch es mit dem Ort',
    unknownTown:
      'Diesen Ort kennen wir nicht. Versuch es mit seinem englischen Namen, einem größeren Ort in der Nähe oder einer PLZ',
    message: 'Schreib eine Nachricht',
    handover: 'Wähle eine Übergabe',
    yourPrice: 'Gib deinen Preis ein',
    offeredGame: 'Wähle das Spiel, das du anbietest',
    ownAd: 'Wähle eine deiner eigenen Anzeigen',
    offerType: 'Wähle price oder exchange',
    handoverNotOffered: 'Diese Übergabe bietet der Verkäufer nicht an',
    noExchange: 'Bei dieser Anzeige ist kein Tausch möglich',
    onlyForGame: 'Getauscht wird nur gegen {{title}}',
    onlyForGameOn: 'Getauscht wird nur gegen {{title}} für {{platform}}',
    priceIsFixed: 'Der Festpreis ist {{price, money}}',
    belowMinimum: 'Der Verkäufer nimmt Angebote ab {{price, money}} an',
    from: 'Verwende pending oder accepted',
    samePrice: 'Ändere den Preis oder nimm das Angebot an',
    sameTopUp: 'Ändere die Zuzahlung oder nimm das Angebot an',
    counterWithTopUp: 'Beim Tausch besteht ein Gegenangebot aus einer Zuzahlung',
    dealId: 'Gib die ID des angenommenen Angebots an, oder null',
    verdict: 'Wähle gut oder schlecht',
    adId: 'Gib die ID einer Anzeige an',
    gameId: 'Gib die ID eines Spiels an',
    memberId: 'Gib die ID eines Mitglieds an',
    conversationId: 'Gib die ID einer Unterhaltung an',
    reportSubject: 'Gib genau eins von adId, memberId, conversationId und ratingId an',
    reportReason: 'Wähle einen Grund',
    reason: 'Gib einen Grund an',
    lineKey: 'Gib den Schlüssel einer Zeile an',
    year: 'Gib ein Jahr ein, etwa 2017',
    catalogueGame: 'Wähle ein Spiel aus dem Katalog',
    searchText: 'Gib einen Suchtext an',
    priceOrder: 'Der Höchstpreis darf nicht unter dem Mindestpreis liegen',
    position: 'Die Suche nach Entfernung braucht lat und lng',
    distance: 'Gib ganze Kilometer von 1 bis {{max}} an',
    searchAway: 'Suche nicht verfügbar, versuch es noch einmal',
    ratingId: 'Gib die ID einer Bewertung an',
    gameBarred: 'Dieses Spiel kann hier nicht eingestellt werden. {{reason}}',
    mergePlatform: 'Das Spiel gibt es nicht für diese Plattform. Wähle eine seiner Plattformen oder ergänze diese',
    pushDevice: 'Gib das Push-Abo eines Browsers oder das Token eines Telefons an',
    swapOnlyNeedsExchange: 'Eine Anzeige nur zum Tausch muss den Tausch erlauben',
    swapOnly: 'Diese Anzeige ist nur zum Tausch',
    tooManyGames: 'Ein Angebot umfasst höchstens {{max}} Spiele je Seite',
    notOnTheseTerms: '{{title}} gibt es zu diesen Bedingungen nicht',
    notInOffer: 'Diese Anzeige gehört nicht zu diesem Angebot',
    keepOneGame: 'Lass auf jeder Seite mindestens ein Spiel stehen',
    dropToCounter: 'Das sind Festpreise. Lass ein Spiel weg oder nimm das Angebot an',
    meetingTime: 'Gib eine Uhrzeit ein, etwa 18:30',
    meetingPlace: 'Gib an, wo ihr euch treffen wollt',
    meetingPassed: 'Diese Zeit ist schon vorbei. Schlag eine andere vor',
    meetingTooFar: 'Wähle einen Tag in den nächsten {{days}} Tagen',
    addressLine: 'Füll dieses Feld aus',
    carrier: 'Wähle einen Paketdienst',
    trackingNumber: 'Eine Sendungsnummer hat bis zu 40 Buchstaben und Ziffern',
    splitPlatforms: 'Wähle mindestens eine Plattform und lass mindestens eine übrig',
    confirmAge: 'Dieses Spiel ist ab 18. Bestätige, dass du mindestens 18 bist',
    listText: 'Gib die Liste als Text an',
    listEncoding:
      'Das ist kein UTF-8-Text. Speichere die Datei als „CSV UTF-8“ oder kopiere ihre Zellen und füge sie ein',
    listTooLarge: 'Diese Datei ist zu groß für eine Liste von Spielen',
    createdAt: 'Gib eine Zeit wie 2027-01-31T18:00:00Z an',
    searchTerm: 'Gib einen Text, eine Zahl oder eine Liste von Texten an',
  },

  browse: {
    search: 'Spiele suchen',
    filters: 'Filter',
    demo: 'Das ist eine Demo mit Beispielanzeigen. Anmeldecodes erscheinen im Terminal.',
    anyDistance: 'Egal',
    priceFrom: 'Preis von',
    priceTo: 'Preis bis',
    sortBy: 'Sortierung',
    bestMatch: 'Relevanz',
    sort: { newest: 'Neueste', cheapest: 'Günstigste', nearest: 'Nächste' },
    methods: 'Art',
    postedWithin: 'Eingestellt seit',
    posted: { '24h': '24 Stunden', '7d': '7 Tagen', '30d': '30 Tagen' },
    anyTime: 'Egal',
    platforms: 'Plattformen',
    reset: 'Zurücksetzen',
    needsPlace: 'Für die Suche nach Entfernung fehlt ein Ort. Gib einen ein oder nutze deinen Standort',
    yourLocation: 'Dein Standort',
    locating: 'Ortung …',
    setLocation: 'Ort wählen',
    useLocation: 'Meinen Standort nutzen',
    locationRefused: 'Dieses Gerät gibt seinen Standort nicht frei. Gib ein, wo du bist',
    choosePlace: 'Ort wählen',
    notLocated: {
      unfiltered: 'Dein Standort ließ sich nicht ermitteln, deshalb siehst du Anzeigen von überall.',
      noDistances: 'Dein Standort ließ sich nicht ermitteln, deshalb fehlen die Entfernungen.',
    },
    noPlace: {
      unfiltered: 'Es ist kein Ort gewählt, deshalb siehst du Anzeigen von überall.',
      noDistances: 'Es ist kein Ort gewählt, deshalb fehlen die Entfernungen.',
    },
    unknownGame: 'Wir kennen kein Spiel namens „{{text}}“',
    nobodySells: 'Gerade verkauft niemand {{title}}',
    nobodySellsFor: 'Gerade verkauft niemand Spiele für {{platform}}',
    noAds: {
      any: 'Keine Anzeigen',
      anyOn: 'Keine Anzeigen für {{platform}}',
      text: 'Keine Anzeigen zu „{{text}}“',
      textOn: 'Keine Anzeigen zu „{{text}}“ für {{platform}}',
    },
    noFilteredAds: {
      any: 'Keine Anzeige passt zu diesen Filtern',
      anyOn: 'Keine Anzeige für {{platform}} passt zu diesen Filtern',
      text: 'Keine Anzeige zu „{{text}}“ passt zu diesen Filtern',
      textOn: 'Keine Anzeige zu „{{text}}“ für {{platform}} passt zu diesen Filtern',
    },
    manyAds: '{{count}}+ Anzeigen',
    withoutFilters: '{{ads}} ohne Filter',
    withinKm: '{{ads}} im Umkreis von {{km}} km',
    atAnyDistance: '{{ads}} in beliebiger Entfernung',
    showAll: 'Alle Anzeigen zeigen',
    resetFilters: 'Filter zurücksetzen',
    nothingYet:
      'Noch gibt es nichts zu kaufen. Stell die erste Anzeige ein, oder nenn ein Spiel, das du suchst, und erfahre, wenn es auftaucht.',
    wishForAGame: 'Ein Spiel wünschen',
    pickWish: 'Spiel für die Wunschliste wählen',
    wishFor: '{{title}} auf die Wunschliste',
    copyFilters: 'Zustand, Region, Alter',
    regionHint: 'Nur Anzeigen, die ihre Region nennen',
    age: 'Für Spielende im Alter von',
    upToAge: '{{age}} Jahren',
    anyAge: 'Jedes Alter',
    unratedLeftOut: 'Anzeigen ohne Altersfreigabe werden ausgelassen',
    lastResults: 'Die letzten Ergebnisse für {{search}}',
    saveSearch: 'Suche speichern',
    searchIsSaved: 'Suche gespeichert',
    signInToSave: 'Melde dich an, dann wird die Suche gespeichert',
    fromPrice: 'ab {{price}}\u00a0€',
    upToPrice: 'bis {{price}}\u00a0€',
    methodsHint: 'Anzeigen mit der einen oder der anderen Option',
    aboutGame: 'Über {{title}}',
    show: { one: '{{count, number}} Treffer', other: '{{count, number}} Treffer' },
    showMany: '{{count, number}}+ Treffer',
    showAds: 'Treffer zeigen',
  },

  accountPage: {
    beta: 'Beta',
    signedInAs: 'Angemeldet als {{email}}',
    memberPage: 'Deine Profilseite',
    signIn: 'Melde dich an zum Verkaufen, Kaufen und Tauschen',
    signInForData: 'Melde dich an, um deine Daten herunterzuladen oder dein Konto zu löschen.',
    language: 'Sprache',
    mailLanguage: 'Die Sprache deiner E-Mails ist {{language}}. Tippe auf eine Sprache, damit sie auch dort gilt',
    alerts: 'E-Mail-Benachrichtigungen',
    alertsHint: 'Gehen an {{email}}, wenn ein Spiel von deiner Wunschliste eingestellt wird',
    blocked: 'Blockierte Mitglieder',
    profileSaved: 'Profil gespeichert',
    adsStay: 'Deine Anzeigen, falls du welche hast, bleiben in {{town}}. Bearbeite sie, um den Ort zu ändern',
    moveQuestion: { one: 'Deine Anzeige mitnehmen?', other: 'Deine {{count}} Anzeigen mitnehmen?' },
    moveEffect: {
      one: 'Käufer sehen deine Anzeige noch in {{town}}, mit der Entfernung von dort.',
      other: 'Käufer sehen deine {{count}} Anzeigen noch in {{town}}, mit der Entfernung von dort.',
    },
    moveTo: 'Nach {{town}} verlegen',
    leaveThere: 'Dort lassen',
    moved: 'Nach {{town}} verlegt',
    download: 'Meine Daten herunterladen',
    downloaded: 'Deine Daten sind heruntergeladen',
    notSaved:
      'Die Datei ließ sich nicht speichern. Prüf deine Verbindung und den freien Speicher und versuch es noch einmal',
    signOut: 'Abmelden',
    delete: 'Konto löschen',
    deleteQuestion: 'Dein Konto löschen?',
    deleteEffect:
      'Deine Anzeigen, Fotos, dein Name und deine Adresse werden sofort gelöscht. Offene Angebote und Deals enden, die andere Seite bekommt eine E-Mail. Wem du geschrieben hast, kann deine Nachrichten noch {{days}} Tage lesen und melden. So lange, und solange eine Meldung über dich offen ist, gilt eine Blockierung oder Sperre auch für ein neues Konto mit deiner Adresse. Bewertungen von dir zählen weiter, ohne deinen Namen und deine Worte. Das lässt sich nicht rückgängig machen.',
    deleted: 'Dein Konto ist gelöscht',
    linkHeading: 'Mit deinem Link anmelden',
    linkSignsIn: 'Damit meldest du dich als {{email}} an.',
    linkReplaces: 'Damit meldest du dich als {{email}} an statt als {{current}}.',
    useCode: 'Lieber einen Code nutzen',
    openInApp: 'Ich habe die App: dort öffnen',
    adPrivacy: 'Datenschutz bei Werbung',
    adPrivacyFailed:
      'Die Datenschutzoptionen ließen sich nicht öffnen. Prüf deine Verbindung und versuch es noch einmal',
    credits: 'Datenquellen',
    placesCredit: 'Orte, Einwohnerzahlen und Postleitzahlen: GeoNames, CC BY 4.0',
    gamesCredit: 'Spielinformationen, wo eine Anzeige das angibt: IGDB.com',
    part: { profile: 'Profil', signIn: 'Anmeldeadresse', contact: 'Kontakt-E-Mail', devices: 'Geräte' },
    addressUse: {
      signIn:
        'Hierhin gehen deine Anmeldecodes und alle E-Mails von uns. Bei einer Änderung sagen wir dieser Adresse Bescheid.',
      contact: 'Sieht nur die andere Seite eines angenommenen Angebots.',
    },
    newAddress: 'Neue Adresse',
    codeOnItsWay: 'Er ist unterwegs an {{email}}',
    useAddress: 'Diese Adresse nutzen',
    addressChanged: 'Adresse geändert',
    deviceName: '{{program}} auf {{system}}',
    app: 'App',
    unknownDevice: 'Unbekanntes Gerät',
    thisDevice: 'Dieses Gerät',
    lastUsed: 'Zuletzt genutzt: {{day}}',
    signedInOn: 'Angemeldet am {{date}}',
    signOutOthers: 'Die anderen abmelden',
    othersSignedOut: 'Deine anderen Geräte sind abgemeldet',
    push: {
      pushDeals: 'Push zu Deals und Nachrichten',
      pushWishes: 'Push zur Wunschliste',
      allowHere: 'Push auf diesem Gerät erlauben',
      denied: 'Dieses Gerät blockiert Push. In seinen Einstellungen kannst du es erlauben',
      unsupported:
        'Dieses Gerät bekommt kein Push. Im Browser eines iPhones musst du die App erst zum Home-Bildschirm hinzufügen',
    },
    signOutQuestion: 'Trotz ungesendeter Nachrichten abmelden?',
    unsentAreLost: {
      one: 'In {{count}} Unterhaltung sind Nachrichten noch nicht gesendet. Beim Abmelden gehen sie verloren.',
      other: 'In {{count}} Unterhaltungen sind Nachrichten noch nicht gesendet. Beim Abmelden gehen sie verloren.',
    },
    wikidataCredit: 'Titel, Jahre und Altersfreigaben, falls importiert: Wikidata, CC0',
    libretroCredit: 'Retro-Titel, falls importiert: libretro-database, CC BY-SA 4.0. Bilder gehören ihren Herausgebern',
  },

  adPage: {
    wish: 'Spiel auf die Wunschliste',
    paused: 'Pausiert',
    browseOthers: 'Andere Anzeigen ansehen',
    ask: 'Frage stellen',
    signInToAsk: 'Melde dich an, um dem Verkäufer zu schreiben',
    blocked: 'Du hast diesen Verkäufer blockiert und kannst weder bieten noch schreiben',
    offeredToYou: '{{name}} bietet dir dieses Spiel zum Tausch an',
    takesNoOffers: {
      paused: 'Diese Anzeige ist pausiert und nimmt keine Angebote an',
      sold: 'Diese Anzeige ist verkauft und nimmt keine Angebote an',
      hidden: 'Diese Anzeige ist ausgeblendet und nimmt keine Angebote an',
      deleted: 'Diese Anzeige ist gelöscht und nimmt keine Angebote an',
    },
    reservedButOpen: 'Reserviert. Du kannst trotzdem bieten, falls der Deal platzt',
    yours: 'Deine Anzeige',
    reserved: { sale: 'Reserviert für {{name}}', exchange: 'Reserviert für einen Tausch mit {{name}}' },
    done: { sale: 'Verkauft an {{name}}', exchange: 'Getauscht mit {{name}}' },
    expiresOn: 'Läuft am {{date}} ab',
    expiredOn: 'Am {{date}} abgelaufen',
    takenDown: 'Der Marktplatz hat diese Anzeige ausgeblendet',
    downWithSeller: 'Sie bleibt ausgeblendet, solange dein Konto gesperrt ist.',
    noReason: 'Es wurde kein Grund festgehalten.',
    pause: 'Pausieren',
    resume: 'Fortsetzen',
    renew: 'Verlängern',
    markSold: 'Als verkauft markieren',
    delete: 'Löschen',
    after: {
      pause: 'Anzeige pausiert',
      resume: 'Anzeige ist wieder online',
      sold: 'Als verkauft markiert',
      delete: 'Anzeige gelöscht',
    },
    soldQuestion: 'Als verkauft markieren?',
    leavesBrowse: 'Die Anzeige verschwindet endgültig aus der Suche.',
    leavesEitherWay: 'So oder so verschwindet die Anzeige endgültig aus der Suche.',
    buyerQuestion: 'Ging das Spiel an {{name}}?',
    yesTo: 'Ja, an {{name}}',
    toSomeoneElse: 'Nein, an jemand anderen',
    offersDeclined: {
      one: 'Das offene Angebot wird per E-Mail abgelehnt.',
      other: 'Die {{count}} offenen Angebote werden per E-Mail abgelehnt.',
    },
    offersWithdrawn: {
      one: 'Das offene Angebot, das du damit gemacht hast, wird per E-Mail zurückgezogen.',
      other: 'Die {{count}} offenen Angebote, die du damit gemacht hast, werden per E-Mail zurückgezogen.',
    },
    deleteQuestion: 'Anzeige löschen?',
    deleteWithDealQuestion: 'Anzeige löschen und den Deal absagen?',
    deleteEffect: 'Die Anzeige und ihre Fotos werden gelöscht.',
    deleteEndsDeal: {
      sale: 'Der Käufer bekommt eine E-Mail und sieht deine Adresse nicht mehr. Hast du das Spiel schon übergeben, markiere es zuerst als verkauft.',
      exchange:
        'Dein Tauschpartner bekommt eine E-Mail und sieht deine Adresse nicht mehr. Hast du das Spiel schon übergeben, markiere es zuerst als verkauft.',
    },
    deleteEndsObjection:
      'Damit endet auch jeder Widerspruch, denn eine gelöschte Anzeige lässt sich nicht wieder einblenden.',
    saleEffect: {
      one: 'Wenn ja, bitten wir {{name}} um die Bestätigung. Wenn nicht, wird der Deal abgesagt und {{name}} bekommt eine E-Mail.',
      other:
        'Wenn ja, sind deine {{count}} Anzeigen in diesem Deal verkauft, und wir bitten {{name}} um die Bestätigung. Wenn nicht, wird der Deal abgesagt und {{name}} bekommt eine E-Mail.',
    },
    moreWished: {
      one: 'Der Verkäufer hat noch {{count}} Spiel von deiner Wunschliste',
      other: 'Der Verkäufer hat noch {{count}} Spiele von deiner Wunschliste',
    },
    usual: {
      below: 'Unter den üblichen {{price, money}}',
      about: 'Etwa die üblichen {{price, money}}',
      above: 'Über den üblichen {{price, money}}',
    },
    watch: 'Anzeige merken',
    watching: 'Du erfährst, wenn sie günstiger oder verkauft wird',
    signInToWatch: 'Melde dich an, um von einem niedrigeren Preis zu erfahren',
  },

  conversationPage: {
    title: 'Nachrichten mit {{name}}',
    signIn: 'Melde dich an, um deine Nachrichten zu lesen',
    missing: 'Diese Unterhaltung gibt es nicht, oder sie gehört zu einem anderen Konto',
    showAll: 'Deine Angebote zeigen',
    you: 'Du',
    message: 'Nachricht',
    placeholder: 'Nachricht schreiben',
    send: 'Senden',
    sending: 'Wird gesendet …',
    notSent: 'Noch nicht gesendet. Sie geht von selbst raus, sobald es eine Verbindung gibt',
    notSentBecause: 'Nicht gesendet. {{reason}}',
    tooLong: 'Zu lang: {{length}} von {{max}} Zeichen',
    earlier: 'Frühere Nachrichten',
    earlierFailed: 'Frühere Nachrichten nicht geladen. Erneut versuchen',
    neverPrepay: 'Zahl nie im Voraus. Geld gibt es erst bei der Übergabe.',
    gamesToKeep: 'Spiele im Deal',
    wasItAScam: 'Wollte dich jemand betrügen?',
    sendTheRest: 'Den Rest erneut anbieten',
    removeWishes: { one: 'Spiel von der Wunschliste nehmen', other: '{{count}} Spiele von der Wunschliste nehmen' },
    markSold: 'Als verkauft markieren',
    gotIt: 'Habe ich erhalten',
    agree: 'Dem Treffen zustimmen',
    giveUp: 'Deal absagen',
    dispute: 'Stimmt nicht',
    step: { meet: 'Treffen vorschlagen', address: 'Anschrift angeben', ship: 'Als verschickt markieren' },
    change: {
      meeting: 'Andere Zeit oder anderen Ort vorschlagen',
      address: 'Anschrift ändern',
      shipment: 'Paketdienst oder Nummer ändern',
    },
    confirmQuestion: 'Hat die Übergabe stattgefunden?',
    sellsAds: {
      one: 'Deine Anzeige wird endgültig als verkauft markiert.',
      other: 'Deine {{count}} Anzeigen werden endgültig als verkauft markiert.',
    },
    completesNow: 'Der Deal ist dann abgeschlossen.',
    asksOther: 'Wir bitten {{name}} um die Bestätigung. Ohne Widerspruch zählt der Deal nach {{days}} Tagen.',
    disputeQuestion: 'Die Übergabe hat nicht stattgefunden?',
    disputeEffect:
      'Der Deal endet und zählt nicht. Deine Anzeigen darin sind wieder frei, und {{name}} bekommt eine E-Mail.',
    parcelToYou: 'Paket an dich',
    yourParcel: 'Dein Paket',
    track: 'Verfolgen',
    meetingNote:
      'Wähle einen öffentlichen Ort. {{name}} stimmt zu oder schlägt etwas anderes vor, und ihr werdet beide erinnert.',
    propose: 'Vorschlagen',
    day: 'Tag',
    time: 'Uhrzeit',
    place: 'Ort',
    addressNote: 'Nur {{name}} sieht sie. Sie wird bei einer Absage gelöscht, und {{days}} Tage nach dem Abschluss.',
    sendAddress: 'Anschrift senden',
    address: {
      name: 'Vor- und Nachname',
      street: 'Straße und Hausnummer',
      postcode: 'Postleitzahl',
      town: 'Ort',
      country: 'Land',
    },
    remember: 'Anschrift merken',
    rememberHint: 'Auf diesem Gerät, bis du dich abmeldest',
    shipmentNote: '{{name}} bekommt eine E-Mail und kann das Paket mit der Nummer verfolgen.',
    carrier: 'Paketdienst',
    otherCarrier: 'Anderer',
    trackingNumber: 'Sendungsnummer (optional)',
    addPhoto: 'Foto senden',
    photoFailed: 'Das Foto konnte nicht hochgeladen werden. Prüfe deine Verbindung und versuch es noch einmal',
  },

  gamePage: {
    missing: 'Unter dieser Adresse gibt es kein Spiel',
    sellYours: 'Deins verkaufen',
    allPlatforms: 'Alle Plattformen',
    showAllPlatforms: 'Alle Plattformen zeigen',
    nearestFirst: 'Nächste zuerst',
    newestFirst: 'Neueste zuerst',
    nobodySells: 'Gerade verkauft es niemand',
    nobodySellsOn: 'Gerade verkauft es niemand für {{platform}}',
    priceGuide: 'Preisspiegel',
    priceGuideNote:
      'Mittlere Preise, ohne Versand. Jeder Anbieter zählt einmal. Für einen Verkaufspreis braucht es drei Deals verschiedener Leute im letzten Jahr.',
    copies: { one: '{{count, number}} Exemplar', other: '{{count, number}} Exemplare' },
  },

  legalPage: { version: 'Version {{version}}', cannotOpen: 'Keine App kann {{url}} öffnen' },

  memberPage: {
    missing: 'Unter dieser Adresse gibt es kein Mitglied',
    private: 'Bis zu deiner ersten Anzeige, Nachricht oder deinem ersten Angebot siehst nur du diese Seite.',
    ratings: 'Bewertungen',
    ratingsOf: 'Bewertungen für {{name}}',
    allRatings: 'Alle zeigen',
    completed: 'Deal abgeschlossen',
    calledOff: 'Deal abgesagt',
    notCompleted: 'Deal nicht abgeschlossen',
    blocked: 'Du hast {{name}} blockiert, deshalb siehst du keine Anzeigen',
    sellsNothing: '{{name}} bietet gerade nichts an',
    youSellNothing: 'Du bietest gerade nichts an',
    chooseSeveral: 'Mehrere wählen',
  },

  myAdsPage: {
    signIn: 'Melde dich an, um deine Anzeigen zu sehen',
    tab: { active: 'Aktiv', paused: 'Pausiert', sold: 'Verkauft' },
    empty: {
      active: 'Du bietest gerade nichts an',
      paused: 'Pausierte und abgelaufene Anzeigen warten hier, für Käufer unsichtbar',
      sold: 'Hier landen die Spiele, die du als verkauft markierst',
    },
    lifetime: 'Eine Anzeige wird nach {{days}} Tagen pausiert.',
    renewAll: 'Alle verlängern',
    renewed: 'Um {{days}} Tage verlängert',
    drafts: 'Entwürfe auf diesem Gerät',
    draft: 'Entwurf',
    alreadyPublished: 'Schon eingestellt',
    unsaved: 'Ungespeicherte Änderungen',
    discardOne: 'Entwurf für {{title}} verwerfen',
    discardSeveral: 'Entwurf für {{title}} und {{more}} weitere verwerfen',
    discardQuestion: 'Entwurf verwerfen?',
    shelfLost: 'Deine Eingaben zu diesen {{count}} Spielen gehen verloren. Eingestellte Anzeigen bleiben.',
    changesLost: 'Die Änderungen im Entwurf gehen verloren. Die Anzeige bleibt, wie sie ist.',
    draftLost: 'Deine Eingaben gehen verloren.',
    search: 'Meine Anzeigen suchen',
    select: 'Auswählen',
    selectAll: 'Alle gezeigten wählen',
    selected: { one: '{{count}} Anzeige gewählt', other: '{{count}} Anzeigen gewählt' },
    noneFound: 'Keine dieser Anzeigen passt zu „{{text}}“',
    wantedBy: { one: 'Auf {{count}} Wunschliste', other: 'Auf {{count}} Wunschlisten' },
    changePrice: '{{price}}. Preis von {{title}} ändern',
    priceOf: 'Preis von {{title}}',
    pause: 'Pausieren',
    resume: 'Fortsetzen',
    delete: 'Löschen',
    deleteQuestion: { one: '{{count}} Anzeige löschen?', other: '{{count}} Anzeigen löschen?' },
    deleteEffect: 'Das lässt sich nicht rückgängig machen.',
    deleteEndsOffers:
      'Ihre offenen Angebote und Deals enden, und die Beteiligten erfahren es. Das lässt sich nicht rückgängig machen.',
    notAllChanged: {
      one: '{{count}} Anzeige wurde nicht geändert: {{reason}}',
      other: '{{count}} Anzeigen wurden nicht geändert: {{reason}}',
    },
    mayBeLive: 'Das wurde schon abgeschickt und ist vielleicht online. Du erfährst, ob es so ist.',
    goOnWithList: 'Mit deiner Liste weitermachen',
    discardRest: 'Rest der Liste verwerfen',
    changed: {
      pause: { one: '{{count}} Anzeige pausiert', other: '{{count}} Anzeigen pausiert' },
      resume: { one: '{{count}} Anzeige ist wieder online', other: '{{count}} Anzeigen sind wieder online' },
      delete: { one: '{{count}} Anzeige gelöscht', other: '{{count}} Anzeigen gelöscht' },
    },
    watchers: '{{count}}-mal gemerkt',
  },

  offersPage: {
    signIn: 'Melde dich an, um deine Angebote zu sehen',
    youWrote: 'Du: {{text}}',
    onOneAd: 'Angebote zu einer Anzeige',
    noneOnAd: 'Zu dieser Anzeige gibt es keine Angebote',
    showAll: 'Alle zeigen',
    noneReceived: 'Hier kommen Angebote und Fragen zu deinen Anzeigen an',
    noneSent: 'Du hast noch kein Angebot gemacht und keine Frage gestellt',
    box: { received: 'Erhalten', sent: 'Gesendet' },
    none: 'Hier stehen deine Angebote und Nachrichten',
    new: 'Neu',
    notSent: 'Nicht gesendet: {{text}}',
  },

  swapsPage: {
    signIn: 'Melde dich an, um deine Tauschtreffer zu sehen',
    empty:
      'Ein Treffer erscheint hier, wenn jemand ein Spiel hat, das du suchst, und eins sucht, das du tauschen würdest',
    match: '{{name}}, {{km}} km entfernt, hat dein Wunschspiel und sucht deins',
    closeMatch: '{{name}}, ganz in der Nähe, hat dein Wunschspiel und sucht deins',
    get: 'Du bekommst',
    give: 'Du gibst',
    youPay: 'Vorschlag: Du zahlst {{amount, money}} dazu',
    youGet: 'Vorschlag: Du bekommst {{amount, money}} dazu',
    more: { one: '{{count}} weiterer Treffer', other: '{{count}} weitere Treffer' },
    pair: '{{theirs}} gegen dein {{mine}}',
  },

  wishlistPage: {
    signIn: 'Melde dich an und erfahre, wenn ein Wunschspiel eingestellt wird',
    signInToSee: 'Melde dich an, um deine Wunschliste zu sehen',
    tab: { games: 'Spiele', alerts: 'Neue Funde' },
    add: 'Hinzufügen',
    addGame: 'Spiel hinzufügen',
    empty: 'Wir können dir schreiben, sobald jemand ein Spiel einstellt, das du suchst',
    whoSeesIt:
      'Deine Wunschliste ist privat. Nur bei einem Tauschtreffer sieht die andere Seite, welches ihrer Spiele du suchst.',
    mailOff: 'E-Mail-Benachrichtigungen sind aus. Du bekommst keine E-Mail, wenn diese Spiele eingestellt werden.',
    turnMailOn: 'E-Mails einschalten',
    alerts: 'Benachrichtigen',
    edit: '{{name}} bearbeiten',
    remove: '{{name}} entfernen',
    removed: 'Entfernt: {{title}}',
    highestPrice: 'Höchstpreis (optional)',
    distanceFrom: 'Entfernung von {{town}}',
    anyDistance: 'Egal',
    codInReach: 'Anzeigen mit Nachnahme zählen immer',
    placeHint: 'Von hier aus wird gemessen. Der Ort kommt in dein Profil',
    notWished: 'Dieses Spiel ist nicht auf deiner Wunschliste',
    nobodySells: 'Zu diesen Bedingungen verkauft es gerade niemand',
    changeTerms: 'Bedingungen ändern',
    noAlerts: 'Wird ein Spiel von deiner Wunschliste eingestellt, erscheint die Anzeige hier',
    noLongerOnSale: '{{title}} ist nicht mehr zu haben',
    alert: {
      sent: 'Per E-Mail gemeldet',
      failed: 'Die E-Mail ließ sich nicht senden',
      skipped: 'Keine E-Mail',
      consent: 'Keine E-Mail: Benachrichtigungen waren aus',
      digest: 'Kommt in die Zusammenfassung am Morgen',
      queued: 'Die E-Mail ist unterwegs',
      inDigest: 'In der Zusammenfassung gesendet',
    },
    regionHint: 'Es passen nur Anzeigen, die diese Region nennen',
    listTooLong: 'Eine Wunschliste fasst {{max}} Spiele, daher wurde das Ende deiner Liste nicht gelesen',
    addSeveral: { one: '{{count}} Spiel hinzufügen', other: '{{count}} Spiele hinzufügen' },
    section: {
      onSale: 'Jetzt zu haben',
      searches: 'Gespeicherte Suchen',
      watched: 'Gemerkte Anzeigen',
      waiting: 'Noch nicht zu haben',
    },
    alertsOff: 'ohne Benachrichtigung',
    allAds: 'Alle Anzeigen',
    savedPlace: 'Suchort',
    newAds: { one: '{{count, number}} neue Anzeige', other: '{{count, number}} neue Anzeigen' },
    noNewAds: 'Keine neuen Anzeigen',
    countFromHome: 'Stattdessen ab {{town}} rechnen',
    removeIt: 'Entfernen',
    fromSearch: 'Gespeicherte Suche',
    otherGameNow: 'Die Anzeige für {{title}} bietet jetzt ein anderes Spiel an',
    wasSold: '{{title}} von deiner Merkliste ist verkauft',
  },

  wizardPage: {
    signIn: 'Melde dich an, um ein Spiel zu verkaufen',
    editAd: 'Anzeige ändern',
    stepName: 'Schritt {{number}}: {{name}}',
    stepOf: 'Schritt {{number}} von {{total}}',
    step: {
      game: { name: 'Spiel', question: 'Welches Spiel verkaufst du?' },
      condition: { name: 'Zustand', question: 'In welchem Zustand ist es?' },
      price: { name: 'Preis', question: 'Was möchtest du dafür?' },
      exchange: { name: 'Tausch', question: 'Würdest du es tauschen?' },
      handover: { name: 'Übergabe', question: 'Wie übergibst du es?' },
      photos: { name: 'Fotos', question: 'Zeig dein Exemplar' },
      preview: { name: 'Vorschau', question: 'So sehen es die Käufer' },
    },
    priceKind: 'Preisart',
    priceModeHint: {
      fixed: 'Käufer nehmen es zu deinem Preis',
      offers: 'Käufer schlagen einen Preis vor, du entscheidest',
      swap: 'Kein Preis. Du möchtest ein anderes Spiel dafür',
    },
    askingPrice: 'Preisvorstellung (optional)',
    pricesOn: 'Für {{platform}}',
    useUsualPrice: 'Üblichen Preis nehmen: {{price, money}}',
    photosLeftOut: 'Unbrauchbare Fotos kommen nicht in die Anzeige.',
    publish: 'Einstellen',
    saveChanges: 'Änderungen speichern',
    saved: 'Änderungen gespeichert',
    changeBack: 'Mach das rückgängig oder sag zuerst unter „Angebote“ den Deal ab',
    savingDeclines: {
      one: 'Änderst du die Angaben zum Exemplar, wird {{count}} offenes Angebot abgelehnt.',
      other: 'Änderst du die Angaben zum Exemplar, werden {{count}} offene Angebote abgelehnt.',
    },
    declineQuestion: { one: '{{count}} offenes Angebot ablehnen?', other: '{{count}} offene Angebote ablehnen?' },
    declineEffect:
      'Du hast Spiel, Plattform, Zustand oder Edition geändert. Beim Speichern enden die Angebote für und mit dem bisherigen Exemplar, und alle Beteiligten erfahren es.',
    saveAndDecline: 'Speichern und ablehnen',
    onlySeller: 'Nur der Verkäufer kann eine Anzeige bearbeiten',
    published: 'Dieser Entwurf ist schon eingestellt',
    publishedAndPaused: 'Dieser Entwurf ist schon eingestellt, und die Anzeige ist pausiert',
    publishedAndClosed: {
      sold: 'Dieser Entwurf war schon eingestellt. Die Anzeige ist verkauft und lässt sich nicht mehr bearbeiten',
      hidden: 'Dieser Entwurf war schon eingestellt. Die Anzeige ist ausgeblendet und lässt sich nicht bearbeiten',
      deleted: 'Dieser Entwurf war schon eingestellt. Die Anzeige ist gelöscht und lässt sich nicht mehr bearbeiten',
    },
    changedSince: 'Diese Anzeige hat sich geändert, seit du sie bearbeitest',
    differs: 'Diese Anzeige weicht von deinem Entwurf ab',
    viewAd: 'Anzeige ansehen',
    discardDraft: 'Entwurf verwerfen',
    keptFromAd: 'Aus der Anzeige bleibt: {{parts}}.',
    carriedOver: 'Aus deinem Entwurf kommt: {{parts}}.',
    staysUntilSaved: 'Die Anzeige bleibt, wie sie ist, bis du speicherst.',
    asIn: { ad: 'Wie in der Anzeige', draft: 'Wie in deinem Entwurf' },
    none: 'Nichts',
    part: {
      game: 'Spiel',
      edition: 'Edition',
      condition: 'Zustand',
      price: 'Preis',
      exchange: 'Tausch',
      handover: 'Übergabe',
      place: 'Ort',
      description: 'Beschreibung',
      photos: 'Fotos',
    },
    unsavedChanges: 'Noch nicht gespeichert:',
    discardChanges: 'Diese Änderungen verwerfen',
    keepQuestion: 'Änderungen behalten?',
    keepEffect: 'Andere sehen sie erst, wenn du speicherst. Behältst du sie, warten sie unter „Meine Anzeigen“.',
    keepForLater: 'Für später behalten',
  },

  sellSeveralPage: {
    signIn: 'Melde dich an, um deine Spiele zu verkaufen',
    pickHint: 'Wähle deine Spiele nacheinander',
    added: 'Dabei: {{game}}',
    removed: 'Entfernt: {{title}}',
    next: 'Weiter ({{count}})',
    whichPlatform: 'Für welche Plattform ist es?',
    full: 'Auf eine Liste passen {{max}} Spiele. Stell diese ein und beginne dann eine neue',
    empty: 'Auf dieser Liste stehen keine Spiele',
    rowsHeading: { one: 'Zustand und Preis von {{count}} Spiel', other: 'Zustand und Preis von {{count}} Spielen' },
    allConditions: 'Zustand für alle',
    conditionIs: 'Zustand: {{condition}}',
    noCondition: 'Zustand: nicht gewählt',
    addMore: 'Weitere',
    yourCopy: 'Dein Exemplar',
    noPlatform: 'Noch keine Plattform',
    uploading: 'Lädt hoch …',
    unusablePhoto: 'Ein Foto ist unbrauchbar',
    needsPhoto: 'Braucht ein Foto',
    photos: { one: '{{count}} Foto', other: '{{count}} Fotos' },
    photosOf: 'Fotos von {{title}}',
    remove: '{{title}} entfernen',
    priceOf: 'Preis für {{title}}',
    usePrice: '{{price, money}} nehmen',
    noPrices: 'Noch keine Preise für dieses Spiel',
    noGuide: 'Der Preisspiegel ist nicht verfügbar',
    alreadyPublished:
      'Dieses Spiel ist schon eingestellt. Beim erneuten Einstellen werden deine Änderungen in der Anzeige gespeichert.',
    setAside:
      'Ein Spiel war schon eingestellt, und seine Anzeige hat sich seither geändert. Der Entwurf liegt unter „Meine Anzeigen“',
    handoverQuestion: 'Wie übergibst du sie?',
    publish: { one: '{{count}} Spiel einstellen', other: '{{count}} Spiele einstellen' },
    publishing: 'Wird eingestellt',
    anyExchange: 'Auch gegen beliebige Spiele tauschen',
    summary: 'Das wird veröffentlicht',
    platformIs: 'Plattform: {{platform}}',
    photoAdvised: 'Ein Foto würde helfen',
    unsettled: 'Wähle das Spiel oder lass die Zeile weg',
    otherConditions: {
      one: 'Zustand des {{count}} Spiels ohne Angabe',
      other: 'Zustand der {{count}} Spiele ohne Angabe',
    },
    conditionsSet: { one: 'Zustand für {{count}} Spiel gesetzt', other: 'Zustand für {{count}} Spiele gesetzt' },
    fillPrices: 'Übliche Preise eintragen',
    pricesFilled: 'Preise eingetragen: {{filled}} von {{empty}}',
    noUsualPrices: 'Für keines dieser Spiele gibt es schon einen üblichen Preis',
    restKept: 'Ein Durchgang fasst {{max}} Spiele. Der Rest deiner Liste bleibt für den nächsten gespeichert',
    addRest: 'Rest der Liste hinzufügen',
    openToOffers: 'VB',
  },

  moderationPage: {
    onlyModerators: 'Diese Seite ist für die Moderation',
    summary: 'Übersicht',
    figure: {
      members: 'Mitglieder',
      activeAds: 'Anzeigen',
      deals: 'Deals',
      openReports: 'Offene Meldungen',
      failingMail: 'Mailfehler',
    },
    tab: { reports: 'Meldungen', games: 'Spiele', log: 'Protokoll', site: 'Betrieb' },
    statusLabel: 'Status',
    status: { open: 'Offen', actioned: 'Erledigt', dismissed: 'Verworfen' },
    empty: {
      open: 'Keine Meldung wartet',
      actioned: 'Noch keine Meldung ist erledigt',
      dismissed: 'Noch keine Meldung wurde verworfen',
    },
    checkAgain: 'Neu laden',
    reportCount: { one: '{{count, number}} Meldung', other: '{{count, number}} Meldungen' },
    kind: { ad: 'Anzeige von {{name}}', member: 'Mitglied', conversation: 'Unterhaltung', rating: 'Bewertung' },
    messagesFrom: 'Nachrichten von {{name}}',
    anAdBy: 'Eine Anzeige von {{name}}',
    missing: 'Unter dieser Adresse gibt es keine Meldung',
    openQueue: 'Zur Warteschlange',
    memberSuspended: 'Mitglied gesperrt',
    accountDeleted: 'Konto gelöscht',
    otherCases: { one: '{{count, number}} weiterer Fall', other: '{{count, number}} weitere Fälle' },
    asReported: 'Wie gemeldet',
    asReportedVersion: 'Wie gemeldet, Version {{number}}',
    version: 'Version {{number}}',
    adOfConversation: 'Die Anzeige, um die es ging',
    erased: 'Die Kopie wurde gelöscht, wie immer einige Zeit nach einer Entscheidung.',
    nothingWritten: 'Es war noch nichts geschrieben.',
    reporter: 'Meldende Person',
    reportedPhoto: 'Das gemeldete Foto',
    history: 'Mitglied und Verlauf',
    joined: 'Dabei seit {{date}}',
    activeAds: { one: '{{count, number}} aktive Anzeige', other: '{{count, number}} aktive Anzeigen' },
    alsoReported: {
      one: 'Auch in {{count, number}} weiteren Fall gemeldet',
      other: 'Auch in {{count, number}} weiteren Fällen gemeldet',
    },
    notOtherwiseReported: 'Sonst nicht gemeldet',
    someOf: '{{shown}} von {{total, number}}',
    source: { member: 'Ein Mitglied', visitor: 'Ein Gast', automatic: 'Automatische Prüfung', edit: 'Der Verkäufer' },
    moreReports: 'Mehr Meldungen zeigen',
    reason: 'Grund',
    reasonHint: 'Nenne niemanden, der gemeldet hat',
    remark: 'Notiz fürs Protokoll (optional)',
    usualReasons: 'Häufige Gründe',
    groundsSent: 'Geht in der Sprache des Mitglieds raus: {{words}}',
    groundName: {
      fakeAd: 'Betrug',
      wrongGame: 'Falsches Spiel',
      offensiveAd: 'Anstößig',
      cheating: 'Betrug',
      abuse: 'Beleidigung',
      spam: 'Spam',
      notAGame: 'Kein Spiel',
      offensiveTitle: 'Anstößig',
      personalData: 'Persönliche Daten',
      offensiveRating: 'Beleidigend',
      illegalGame: 'Gesetzlich verboten',
    },
    ruling: {
      hide: {
        title: 'Anzeige ausblenden?',
        label: 'Ausblenden',
        confirmLabel: 'Ausblenden und senden',
        consequence:
          'Ihre offenen Angebote enden. {{name}} erfährt per E-Mail deinen Grund und wie man widerspricht. Alle mit einer offenen Meldung dazu bekommen die Entscheidung.',
        done: 'Anzeige ausgeblendet',
      },
      suspend: {
        title: '{{name}} sperren?',
        label: 'Sperren',
        confirmLabel: 'Sperren und senden',
        consequence:
          'Anzeigen und Bewertungen werden ausgeblendet und die Deals enden, in jedem Konto dieser Adresse. Wer kürzlich mit der Person zu tun hatte, wird vor Zahlungen gewarnt. {{name}} erfährt per E-Mail deinen Grund und wie man widerspricht. Alle offenen Meldungen dazu werden geschlossen, und die Meldenden bekommen die Entscheidung.',
        done: '{{name}} ist gesperrt',
      },
      uphold: {
        title: 'Meldung bestätigen?',
        label: 'Bestätigen',
        confirmLabel: 'Bestätigen und senden',
        consequence:
          'Die Anzeige ist schon weg, dein Grund kommt also nur in den Verlauf des Mitglieds. Alle Meldenden bekommen die Entscheidung per E-Mail.',
        done: 'Meldung bestätigt',
      },
      dismiss: {
        title: 'Meldung verwerfen?',
        label: 'Verwerfen',
        confirmLabel: 'Verwerfen und senden',
        consequence: 'Alle Meldenden bekommen die Entscheidung per E-Mail. {{name}} erfährt nichts. Das ist endgültig.',
        done: 'Meldung verworfen',
      },
      restore: {
        title: 'Anzeige wieder einblenden?',
        label: 'Einblenden',
        confirmLabel: 'Einblenden und senden',
        consequence:
          'Sie kommt mit ihren Fotos zurück, und {{name}} erfährt es per E-Mail. Beendete Angebote bleiben beendet.',
        done: 'Anzeige wieder eingeblendet',
      },
      reinstate: {
        title: '{{name}} entsperren?',
        label: 'Entsperren',
        confirmLabel: 'Entsperren und senden',
        consequence:
          '{{name}} kann wieder handeln und erfährt es per E-Mail. Die durch die Sperre ausgeblendeten Anzeigen kommen zurück. Beendete Deals bleiben beendet.',
        done: '{{name}} ist entsperrt',
      },
      reject: {
        title: '„{{name}}“ ablehnen?',
        label: 'Ablehnen',
        confirmLabel: 'Titel ablehnen',
        consequence:
          'Seine Anzeigen werden ausgeblendet, die Verkäufer erfahren per E-Mail deinen Grund und wie man widerspricht. Wer den Titel nur gesucht hat, verliert diesen Wunsch und erfährt deinen Grund. Blendest du eine der Anzeigen wieder ein, steht der Titel wieder in der Liste.',
        done: 'Titel abgelehnt',
      },
      hideRating: {
        title: 'Bewertung entfernen?',
        label: 'Entfernen',
        confirmLabel: 'Entfernen und senden',
        consequence:
          'Sie wird nicht mehr gezeigt und zählt nicht mehr. {{name}} erfährt per E-Mail deinen Grund und wie man widerspricht. Alle Meldenden bekommen die Entscheidung.',
        done: 'Bewertung entfernt',
      },
      restoreRating: {
        title: 'Bewertung wiederherstellen?',
        label: 'Wiederherstellen',
        confirmLabel: 'Wiederherstellen und senden',
        consequence: 'Sie wird wieder gezeigt und zählt wieder, und {{name}} erfährt es per E-Mail.',
        done: 'Bewertung wiederhergestellt',
      },
      bar: {
        title: '„{{name}}“ verbieten?',
        label: 'Spiel verbieten',
        confirmLabel: 'Verbieten und senden',
        consequence:
          'Niemand kann es mehr einstellen oder anbieten, und wer es versucht, liest deinen Grund. Seine Anzeigen werden ausgeblendet, die Verkäufer erfahren per E-Mail deinen Grund und wie man widerspricht. Im Protokoll lässt sich das Verbot aufheben.',
        done: 'Spiel verboten',
      },
      unbar: {
        title: 'Verbot für „{{name}}“ aufheben?',
        label: 'Aufheben',
        confirmLabel: 'Verbot aufheben',
        consequence: 'Es kann wieder eingestellt werden. Ausgeblendete Anzeigen bleiben es, bis du sie einblendest.',
        done: 'Verbot aufgehoben',
      },
      removePicture: {
        title: 'Dieses Bild von {{name}} entfernen?',
        label: 'Entfernen',
        confirmLabel: 'Endgültig entfernen',
        consequence:
          'Es wird von diesem Server gelöscht, und kein Import bringt es zurück. Niemand wird benachrichtigt.',
        done: 'Das Bild ist entfernt',
      },
    },
    rejectRequestEffect:
      'Die Vorschläge dazu entfallen. Niemand bekommt eine E-Mail, dein Grund wird protokolliert. Das ist endgültig.',
    emptyLog: 'Hier steht, was die Moderation tut',
    by: 'Von {{name}}',
    byOperator: 'Vom Betreiber',
    did: {
      hide: 'Anzeige ausgeblendet',
      restore: 'Anzeige eingeblendet',
      dismiss: 'Meldung verworfen',
      suspend: 'Mitglied gesperrt',
      reinstate: 'Mitglied entsperrt',
      confirmGame: 'Spiel bestätigt',
      mergeGame: 'Spiel zusammengeführt',
      splitGame: 'Spiel geteilt',
      removePicture: 'Bild entfernt',
      rejectGame: 'Spiel abgelehnt',
      addModerator: 'Moderator ernannt',
      removeModerator: 'Moderator entfernt',
      barGame: 'Spiel verboten',
      unbarGame: 'Verbot aufgehoben',
      hideRating: 'Bewertung entfernt',
      restoreRating: 'Bewertung wiederhergestellt',
    },
    noTitles: 'Kein Titel wartet',
    noPlatform: 'Keine Plattform genannt',
    members: { one: '{{count, number}} Mitglied', other: '{{count, number}} Mitglieder' },
    provisional: {
      one: 'Vorläufig, mit {{count, number}} Anzeige',
      other: 'Vorläufig, mit {{count, number}} Anzeigen',
    },
    requested: 'Vorgeschlagen',
    choice: { confirm: 'Bestätigen', merge: 'Zuordnen', reject: 'Ablehnen' },
    choiceFor: { confirm: '{{title}} bestätigen', merge: '{{title}} zuordnen', reject: '{{title}} ablehnen' },
    confirmGame: 'Spiel bestätigen',
    year: 'Erscheinungsjahr (optional)',
    confirmEffect:
      'Es kommt mit diesem Titel und dieser Plattform in den Katalog, auch für seine Anzeigen und Wunschlisten. Steht der Titel dort für andere Plattformen, bekommt jenes Spiel diese dazu: Gib für ein gleichnamiges Spiel ein anderes Jahr an. Wer es vorgeschlagen hat, bekommt eine E-Mail.',
    addToCatalogue: 'In den Katalog aufnehmen',
    addedToCatalogue: 'In den Katalog aufgenommen',
    mergeInto: '„{{title}}“ zuordnen',
    targetProvisional: 'Dieser Titel ist selbst vorläufig. Wähle ein Spiel aus dem Katalog.',
    mergeEffect:
      'Aus {{title}} wird dieses Spiel, samt Anzeigen, Angeboten und Wunschlisten. Wer es vorgeschlagen hat, bekommt eine E-Mail. Das lässt sich nicht rückgängig machen.',
    chooseAnother: 'Anderes wählen',
    mergeForGood: 'Endgültig zuordnen',
    merged: 'Zugeordnet',
    ratingBy: 'Bewertung von {{name}}',
    edited: 'Die Anzeige wurde geändert',
    furtherNote: 'Nachtrag',
    asEditedVersion: 'Nach einer Änderung, Version {{number}}',
    openAd: 'Anzeige öffnen',
    adFor: 'Anzeige {{number}} für {{title}}',
    lacksPlatform: 'Im Katalog steht es nicht für {{platform}}',
    addPlatform: '{{platform}} dauerhaft ergänzen',
    moveToPlatform: 'Anzeigen zu {{platform}} verschieben',
    correctGame: 'Spiel korrigieren',
    picturesNotLoaded: 'Bilder erneut laden',
    removeNumber: 'Bild {{number}} entfernen: {{name}}',
    picture: { cover: 'Cover', screenshot: 'Screenshot' },
    split: {
      label: 'In zwei teilen',
      effect:
        'Wenn „{{title}}“ in Wahrheit zwei Spiele sind, wähle die Plattformen des einen. Sie bekommen einen eigenen Eintrag, mit ihren Anzeigen, Angeboten und Wünschen. Ein Wunsch für jede Plattform bleibt bei diesem Eintrag. Niemand wird benachrichtigt.',
      platforms: 'Plattformen des anderen Spiels',
      confirm: 'Teilen',
      done: 'Das Spiel besteht jetzt aus zwei Einträgen',
    },
    beforeOpening: 'Vor der Eröffnung',
    weekly: { ads: 'Neue Anzeigen pro Woche', deals: 'Deals pro Woche', members: 'Neue Mitglieder pro Woche' },
    bestWeek: 'Beste Woche: {{count, number}}',
    lastWeek: 'Letzte 7 Tage: {{count, number}}',
    need: {
      address: 'Der Marktplatz hat keine öffentliche Adresse. Setze PUBLIC_URL',
      mail: 'Es gehen keine E-Mails hinaus. Setze SMTP_URL und MAIL_FROM oder die MAILGUN_-Einstellungen',
      operator: 'Den Rechtsseiten fehlt der Betreiber. Setze OPERATOR_NAME, OPERATOR_ADDRESS und OPERATOR_EMAIL',
      moderator: 'Niemand moderiert. Führe „moderator add“ mit einer E-Mail-Adresse aus',
      postcodes: 'Es gibt keine Postleitzahlen. Führe „setup --country“ mit deinem Ländercode aus',
      catalogue: 'Der Katalog hat nur die Startauswahl. Führe „setup --country“ oder „import games“ aus',
    },
  },

  refusal: {
    server: 'Auf dem Server ist etwas schiefgelaufen. Versuch es noch einmal',
    noRoute: 'Diese Route gibt es nicht',
    unreadable: 'Diese Anfrage ist nicht lesbar. Prüf die Adresse und ob der Inhalt gültiges JSON ist',
    notJson: 'Sende den Inhalt als application/json',
    notAnObject: 'Sende ein JSON-Objekt',
    bodyTooLarge: 'Diese Anfrage ist zu groß',
    nullCharacter: 'Text darf das Zeichen U+0000 nicht enthalten',
    clientGone: 'Der Client ist nicht mehr da',
    tooManyAtOnce: 'Zu viele Anfragen auf einmal',
    tooManyRequests: {
      one: 'Zu viele Anfragen. Versuch es in {{count}} Minute wieder',
      other: 'Zu viele Anfragen. Versuch es in {{count}} Minuten wieder',
    },
    diskFull: 'Die Festplatte des Servers ist voll, deshalb wurde diese Änderung nicht gespeichert',
    diskFailed:
      'Der Server kann nicht auf seine Festplatte schreiben, vielleicht ist sie voll. Diese Änderung wurde nicht gespeichert',
    databaseBusy: 'Die Datenbank ist ausgelastet. Versuch es gleich noch einmal',
    databaseAway: 'Die Datenbank antwortet nicht. Versuch es gleich noch einmal',
    unhealthy: 'Die Datenbank antwortet nicht',
    photosAway: 'Fotos sind gerade nicht verfügbar. Versuch es gleich noch einmal',
    notFound: {
      ad: 'Diese Anzeige gibt es nicht oder nicht mehr',
      conversation: 'Diese Unterhaltung gibt es nicht oder nicht mehr',
      game: 'Dieses Spiel gibt es nicht oder nicht mehr',
      link: 'Diesen Link gibt es nicht oder nicht mehr',
      member: 'Dieses Mitglied gibt es nicht oder nicht mehr',
      offer: 'Dieses Angebot gibt es nicht oder nicht mehr',
      photo: 'Dieses Foto gibt es nicht oder nicht mehr',
      place: 'Diesen Ort gibt es nicht oder nicht mehr',
      report: 'Diese Meldung gibt es nicht oder nicht mehr',
      request: 'Diese Anfrage gibt es nicht oder nicht mehr',
      sitemap: 'Diesen Teil der Sitemap gibt es nicht oder nicht mehr',
      wish: 'Diesen Eintrag der Wunschliste gibt es nicht oder nicht mehr',
      rating: 'Diese Bewertung gibt es nicht oder nicht mehr',
      picture: 'Dieses Bild gibt es nicht',
      search: 'Diese gespeicherte Suche gibt es nicht oder nicht mehr',
    },
    signIn: 'Melde dich an, um fortzufahren',
    onlyModerators: 'Das kann nur die Moderation',
    suspended: 'Dein Konto ist gesperrt. Unter „Konto“ steht, warum, und wie du widersprechen kannst',
    signInLimit: {
      requests:
        'An diese Adresse gingen zu viele Codes. Öffne den Link in unserer neuesten E-Mail oder versuch es in einer Stunde wieder',
      wrongCodes:
        'Zu viele falsche Codes. Öffne den Link in unserer neuesten E-Mail oder versuch es in einer Stunde wieder',
    },
    wrongCode: 'Dieser Code ist falsch oder abgelaufen',
    usedLink: 'Dieser Link wurde schon benutzt oder ist abgelaufen. Fordere einen neuen Code an',
    termsChanged: 'Die Nutzungsbedingungen haben sich gerade geändert. Lies sie und melde dich dann neu an',
    nameWithLink: 'Wähle einen Namen ohne Web- oder E-Mail-Adresse',
    namePoses: 'Wähle einen Namen, den man nicht mit dem Marktplatz oder seinem Team verwechseln kann',
    needsName: 'Trag zuerst einen Anzeigenamen in dein Profil ein',
    needsPlace: 'Trag zuerst eine PLZ oder einen Ort in dein Profil ein',
    countryAlone: 'Gib zum Land eine PLZ oder einen Ort an',
    placeId: 'Gib die ID eines Orts an',
    unlistedPlace: 'Wähle einen Ort aus der Liste',
    severalCountries: '„{{typed}}“ gibt es in mehreren Ländern. Gib auch das Land an',
    severalTowns: 'Mehrere Orte heißen „{{typed}}“. Gib die PLZ an oder wähle einen aus der Liste',
    postcodeElsewhere: '{{postcode}} liegt in {{town}}, nicht in {{typed}}. Gib nur eins von beiden an',
    wrongPlatform: 'Wähle eine Plattform, für die dieses Spiel erschienen ist',
    platformAlone: 'Gib das Spiel zu dieser Plattform an',
    titleRejected: 'Die Moderation hat diesen Titel abgelehnt',
    tooManyTitles:
      'Von dir warten schon {{count, number}} Titel auf den Katalog. Schlag weitere vor, sobald einige aufgenommen sind',
    idempotencyKey: 'Gib einen Idempotenzschlüssel an',
    notYourAd: 'Nur der Verkäufer kann eine Anzeige ändern',
    tooManyCopies: 'Du kannst {{max}} aktive Anzeigen für ein Spiel haben. Pausiere oder lösche zuerst eine',
    repeatsHiddenAd:
      'Das wiederholt eine Anzeige, die der Marktplatz ausgeblendet hat, und lässt sich deshalb nicht einstellen',
    adIs: {
      active: 'Diese Anzeige ist schon aktiv',
      paused: 'Diese Anzeige ist schon pausiert',
      sold: 'Diese Anzeige ist schon verkauft',
      deleted: 'Diese Anzeige ist schon gelöscht',
      hidden: 'Diese Anzeige wurde vom Marktplatz ausgeblendet',
    },
    dealCalledOff: 'Dieser Deal wurde abgesagt. Prüf die Anzeige und markiere sie dann noch einmal als verkauft',
    dealJustMade: 'Zu dieser Anzeige wurde gerade ein Angebot angenommen. Sag, ob das Spiel an diesen Käufer ging',
    otherAdGone: 'Die andere Anzeige dieses Tauschs gibt es nicht mehr, deshalb lässt er sich nicht abschließen',
    photoField: 'Sende eine Datei im Multipart-Feld „photo“',
    photoFormat: 'Diese Datei ist kein Foto, das wir verwenden können. Wähle ein JPEG oder PNG',
    photoDamaged: 'Dieses Foto ist beschädigt. Wähle ein anderes JPEG oder PNG',
    photoPixels: 'Ein Foto darf höchstens {{max}} Megapixel haben',
    pngTooWide: 'Ein PNG darf höchstens {{max, number}} Pixel breit sein. Speichere es als JPEG',
    progressivePixels:
      'Ein Foto mit Interlacing oder progressiver Kodierung wie dieses darf höchstens {{megapixels}} Megapixel haben. Speichere es kleiner oder als einfaches JPEG',
    tooManyUploads: 'Lade höchstens {{max}} Fotos gleichzeitig hoch',
    uploadsBusy: 'Gerade werden viele Fotos hochgeladen. Versuch es gleich noch einmal',
    tooManyStoredPhotos: 'Du kannst {{max, number}} Fotos speichern. Lösche zuerst ein paar alte Anzeigen',
    tooManyLoosePhotos: 'Du hast {{max}} Fotos, die in keiner Anzeige sind. Stell zuerst ein paar Entwürfe ein',
    photoGone: 'Foto {{number}} gibt es nicht mehr. Entferne es und füge es neu hinzu',
    offerOnOwnAd: 'Zu deiner eigenen Anzeige kannst du kein Angebot machen',
    takesNoOffers: {
      paused: 'Diese Anzeige ist pausiert und nimmt keine Angebote an',
      sold: 'Diese Anzeige ist verkauft und nimmt keine Angebote an',
      hidden: 'Diese Anzeige gibt es nicht mehr, sie nimmt keine Angebote an',
      deleted: 'Diese Anzeige ist gelöscht und nimmt keine Angebote an',
    },
    noOffersNow: 'Diese Anzeige nimmt gerade keine Angebote an',
    tooManyOffers: 'Du hast zu dieser Anzeige an einem Tag {{count}} Angebote gemacht. Versuch es morgen wieder',
    alreadyOffered: 'Du hast zu dieser Anzeige schon ein offenes Angebot',
    alreadyDealt: 'Du hast zu dieser Anzeige schon einen Deal',
    adJustChanged: 'Der Verkäufer hat diese Anzeige gerade geändert. Prüf die Bedingungen und sende dann noch einmal',
    cannotBeOffered: {
      sold: 'Deine Anzeige ist verkauft und lässt sich nicht anbieten',
      hidden: 'Deine Anzeige ist ausgeblendet und lässt sich nicht anbieten',
      deleted: 'Deine Anzeige ist gelöscht und lässt sich nicht anbieten',
    },
    offeredAdReserved: 'Deine Anzeige ist für einen anderen Deal reserviert',
    offeredAdChanged: 'Spiel, Plattform, Zustand oder Edition deiner Anzeige haben sich geändert. Wähle sie neu',
    offerIsNow: {
      pending: 'Dieses Angebot ist noch offen',
      accepted: 'Dieses Angebot ist inzwischen angenommen',
      declined: 'Dieses Angebot ist inzwischen abgelehnt',
      countered: 'Zu diesem Angebot gibt es inzwischen ein Gegenangebot',
      withdrawn: 'Dieses Angebot ist inzwischen zurückgezogen',
      expired: 'Dieses Angebot ist inzwischen abgelaufen',
    },
    sendFrom: 'Um es trotzdem zu tun, sende {"from": "{{status}}"}',
    offerClosed: 'Dieses Angebot ist nicht mehr offen',
    offerOlderThanAd:
      'Dieses Angebot kam, bevor sich Spiel, Plattform, Zustand oder Edition der Anzeige geändert haben',
    offerOlderThanOfferedAd:
      'Dieses Angebot kam, bevor sich Spiel, Plattform, Zustand oder Edition der angebotenen Anzeige geändert haben',
    alreadyRated: 'Du hast diesen Deal schon bewertet',
    noDealToRate: 'Bewerten lässt sich nur ein angenommenes Angebot',
    ratingTimeOver: 'Ein Deal lässt sich {{days}} Tage lang bewerten, und die sind vorbei',
    askOwnAd: 'Zu deiner eigenen Anzeige kannst du keine Frage stellen',
    takesNoQuestions: {
      paused: 'Diese Anzeige ist pausiert, Fragen sind nicht möglich',
      sold: 'Diese Anzeige ist verkauft, Fragen sind nicht mehr möglich',
      hidden: 'Diese Anzeige gibt es nicht mehr, Fragen sind nicht möglich',
      deleted: 'Diese Anzeige ist gelöscht, Fragen sind nicht mehr möglich',
    },
    noQuestionsNow: 'Zu dieser Anzeige sind gerade keine Fragen möglich',
    tooManyQuestions: 'Du hast in einer Stunde zu {{count}} Anzeigen gefragt. Versuch es später wieder',
    tooManyMessages: 'Du hast in einer Stunde zu viele Nachrichten gesendet. Versuch es später wieder',
    memberDeleted: 'Dieses Mitglied hat sein Konto gelöscht',
    memberSuspended: 'Dieses Mitglied ist gesperrt',
    youAreSuspended: 'Dein Konto ist gesperrt',
    conversationClosed: 'Diese Unterhaltung ist geschlossen',
    youBlocked: 'Du hast dieses Mitglied blockiert',
    blockSelf: 'Du kannst dich nicht selbst blockieren',
    tooManyBlocks: 'Du kannst höchstens {{max, number}} Mitglieder blockieren. Gib zuerst im Konto eins frei',
    alreadyWished: 'Dieses Spiel ist schon auf deiner Wunschliste',
    wishlistFull: 'Auf eine Wunschliste passen höchstens {{max}} Spiele. Entferne zuerst eins',
    reportOwnAd: 'Deine eigene Anzeige kannst du nicht melden',
    reportSelf: 'Du kannst dich nicht selbst melden',
    signInToReport: 'Melde dich an, um eine Unterhaltung zu melden',
    reporterEmail: 'Gib deine E-Mail-Adresse ein, damit wir dir die Entscheidung mitteilen können',
    reportAboutYou: 'Über diese Meldung entscheidet jemand anderes',
    decideOwnAd: 'Über deine eigene Anzeige entscheidet jemand anderes',
    suspendSelf: 'Du kannst dich nicht selbst sperren',
    suspendModerator: 'Moderatoren lassen sich nicht sperren. Bitte zuerst den Betreiber, die Rolle zu entziehen',
    reportWithoutAd: 'Diese Meldung nennt keine Anzeige des Mitglieds. Sperre es oder verwirf die Meldung',
    alreadyDecided: {
      hide: 'Über diese Meldung ist schon entschieden: Die Anzeige wurde ausgeblendet',
      suspend: 'Über diese Meldung ist schon entschieden: Das Mitglied wurde gesperrt',
      dismiss: 'Über diese Meldung ist schon entschieden: Sie wurde verworfen',
    },
    titleSettled: 'Dieser Titel ist schon erledigt',
    titleKnown:
      'Diesen Titel gibt es im Katalog. Ordne ihn zu, oder gib für ein gleichnamiges Spiel ein anderes Jahr an',
    targetProvisional: 'Dieses Spiel ist auch vorläufig. Bestätige es zuerst',
    sameAddress: 'Das ist deine jetzige Adresse',
    addressTaken: 'Zu dieser Adresse gibt es schon ein Konto. Lösch es zuerst oder nimm eine andere Adresse',
    addressSuspended: 'Diese Adresse gehört zu einem gesperrten Konto',
    unconfirmedAddress: 'Eine neue Kontaktadresse musst du mit einem Code bestätigen',
    memberJustDeleted: {
      one: 'Dieses Mitglied hat sein Konto gelöscht. Du kannst die Nachrichten noch {{count}} Tag lesen und melden',
      other: 'Dieses Mitglied hat sein Konto gelöscht. Du kannst die Nachrichten noch {{count}} Tage lesen und melden',
    },
    memberForgotten:
      'Dieses Konto ist gelöscht, und es ist nichts mehr da, woran eine Sperre die Person erkennen könnte',
    laterDeal: 'Du hast einen neueren Deal mit diesem Mitglied. Bewerte den',
    ratingWithContact: 'Eine Bewertung ist öffentlich. Lass Adressen, Telefonnummern und Links weg',
    decideOwnRating: 'Über eine Bewertung von dir oder über dich entscheidet jemand anderes',
    restoreBarred: 'Das Spiel dieser Anzeige ist verboten. Heb zuerst das Verbot auf',
    barProvisional: 'Dieser Titel ist vorläufig. Lehn ihn stattdessen ab',
    pushHost: 'Das ist nicht die Adresse eines Push-Dienstes für Browser',
    noFcm: 'Dieser Marktplatz schickt kein Push an Telefone',
    extraAdGone: 'Eine der weiteren Anzeigen gibt es bei diesem Verkäufer nicht mehr',
    extraAlreadyOffered: 'Eine der weiteren Anzeigen steckt in einem anderen offenen Angebot von dir',
    dealIsComplete: 'Dieser Deal ist abgeschlossen',
    nothingToDispute: 'Die andere Seite hat die Übergabe nicht bestätigt',
    dealIsBy: { in_person: 'Bei diesem Deal ist die Übergabe persönlich', cod: 'Dieser Deal geht per Post' },
    alreadyHandedOver: 'Eine Seite hat die Übergabe schon bestätigt',
    getsNoParcel: 'In diesem Deal bekommst du kein Paket',
    sendsNoParcel: 'In diesem Deal verschickst du kein Paket',
    noAddressYet: 'Die andere Seite hat noch keine Anschrift angegeben',
    alreadySent: 'Das Paket ist schon verschickt',
    picturesBusy: 'Gerade werden viele Bilder geladen. Versuch es gleich noch einmal',
    swapHasNoPrice: 'Diese Anzeige ist nur zum Tausch und hat keinen Preis',
    searchesFull: 'Du kannst höchstens {{max}} Suchen speichern. Entferne zuerst eine',
    watchesFull: 'Du kannst dir höchstens {{max}} Anzeigen merken. Entferne zuerst eine',
    watchOwn: 'Das ist deine eigene Anzeige',
  },

  answer: {
    codeOnItsWay: 'Ein Code ist unterwegs',
    requestSent: 'Vorschlag gesendet',
    thanksForReport: 'Danke. Die Moderation sieht sich das an, und wir schicken dir die Entscheidung per E-Mail',
    alreadyReported: 'Das hast du schon gemeldet. Wir schicken dir die Entscheidung per E-Mail',
    finding: {
      link: 'Die Anzeige enthält einen Link.',
      phoneNumber: 'Die Anzeige enthält eine Telefonnummer.',
      linkAndPhoneNumber: 'Die Anzeige enthält einen Link und eine Telefonnummer.',
    },
    moderator: 'Moderator {{id}}',
    adHidden: 'Die Anzeige ist ausgeblendet',
    adAlreadyHidden: 'Die Anzeige war schon ausgeblendet',
    adWaitsForSeller: 'Die Anzeige kommt zurück, sobald ihr Verkäufer entsperrt ist',
    adRestored: 'Die Anzeige ist wieder eingeblendet',
    adNotHidden: 'Die Anzeige ist nicht ausgeblendet',
    memberSuspended: 'Das Mitglied ist gesperrt',
    memberAlreadySuspended: 'Das Mitglied war schon gesperrt',
    memberReinstated: 'Das Mitglied ist entsperrt',
    memberNotSuspended: 'Das Mitglied ist nicht gesperrt',
    gameConfirmed: 'Das Spiel ist im Katalog',
    gamesMerged: 'Die Spiele sind zusammengeführt',
    titleRejected: 'Der Titel ist abgelehnt',
    bannerFor: 'Werbung für {{host}}',
    sampleBanner: 'Beispielbanner: Hier stehen dein eigenes Bild und dein Link',
    aboutExport:
      'Was {{site}} über dich speichert. Beträge sind in Euro, Zeiten in UTC. Nicht enthalten sind Anmeldegeheimnisse, Vermerke zu noch nicht gesendeten E-Mails, offene Meldungen über dich, die zu Meldungen aufbewahrten Kopien und alles, was verraten würde, wer dich gemeldet oder blockiert oder wer entschieden hat.',
    noteAdded: 'Danke. Deine Notiz steht jetzt bei deiner Meldung',
    member: 'Mitglied {{id}}',
    nothingToDo: 'Das ist schon erledigt',
    ratingRemoved: 'Die Bewertung ist entfernt',
    ratingRestored: 'Die Bewertung ist wieder da',
    gameBarred: 'Das Spiel ist verboten',
    gameUnbarred: 'Das Spiel kann wieder eingestellt werden',
    platformAdded: '{{title}} war schon im Katalog und steht dort jetzt auch für {{platform}}',
    pictureRemoved: 'Das Bild ist entfernt',
    gameSplit: 'Das Spiel besteht jetzt aus zwei Einträgen',
  },

  mail: {
    aGame: 'ein Spiel',
    andMore: '- und {{count, number}} weitere',
    imprintAddress: 'die Adresse im Impressum, {{link}}',
    signIn: {
      subject: '{{code}} ist dein Code für {{site}}',
      text: `Gib {{code}} ein, um dich anzumelden. Der Code gilt einmal und zehn Minuten lang.

Oder öffne innerhalb einer Stunde diesen Link:
{{link}}

Mit der Anmeldung akzeptierst du die Nutzungsbedingungen: {{terms}}

Wenn du den Code nicht angefordert hast, ignoriere diese E-Mail.`,
    },
    offer: {
      first: {
        pending: 'Neues Angebot für {{title}}',
        accepted: 'Dein Angebot für {{title}} wurde angenommen',
        declined: 'Dein Angebot für {{title}} wurde abgelehnt',
        withdrawn: 'Dein Angebot für {{title}} wurde zurückgezogen',
        theirsWithdrawn: 'Das Angebot für {{title}} wurde zurückgezogen',
      },
      counter: {
        pending: 'Neues Gegenangebot für {{title}}',
        accepted: 'Dein Gegenangebot für {{title}} wurde angenommen',
        declined: 'Dein Gegenangebot für {{title}} wurde abgelehnt',
        withdrawn: 'Dein Gegenangebot für {{title}} wurde zurückgezogen',
        theirsWithdrawn: 'Das Gegenangebot für {{title}} wurde zurückgezogen',
      },
      completed: 'Dein Deal für {{title}} ist abgeschlossen',
      calledOff: 'Der Deal für {{title}} wurde abgesagt',
      twoAds: {
        pending: 'Hier wird Anzeige gegen Anzeige getauscht. Mit der Annahme sind beide reserviert.',
        accepted:
          'Beide Anzeigen sind jetzt reserviert. Nach der Übergabe markiert jede Seite ihre eigene als verkauft.',
        yoursFreed: 'Deine Anzeige ist nicht mehr reserviert.',
        bothFreed: 'Keine der beiden Anzeigen ist mehr dafür reserviert.',
      },
      rate: 'Erzähl den anderen, wie es mit {{name}} lief',
      arrangeWith: {
        buyer: 'Hol dir die E-Mail-Adresse des Käufers und sprich die Übergabe ab',
        seller: 'Hol dir die E-Mail-Adresse des Verkäufers und sprich die Übergabe ab',
      },
      see: 'Zum Angebot',
      handover: 'Neues zu deinem Deal für {{title}}',
      confirmOrObject: 'Bestätige es oder widersprich. Ohne Antwort gilt der Deal in {{days}} Tagen als abgeschlossen',
    },
    message: {
      subject: { one: 'Neue Nachricht über {{title}}', other: 'Neue Nachrichten zu {{count, number}} Anzeigen' },
      from: 'Von: {{name}}',
      link: 'Spiel: {{title}}\nLesen und antworten:\n{{link}}',
      more: 'Und {{count, number}} weitere:\n{{link}}',
      push: '{{name}} hat dir geschrieben',
    },
    alert: {
      aWishedGame: 'Ein Spiel, das du suchst,',
      digest: {
        subject: {
          one: '{{count}} weitere Anzeige zu deiner Wunschliste',
          other: '{{count}} weitere Anzeigen zu deiner Wunschliste',
        },
        opening: 'Diese kamen nach den {{max}} Benachrichtigungen, die wir am Tag schicken.',
      },
      cutDigest: {
        subject: 'Über {{count}} weitere Anzeigen zu deiner Wunschliste',
        opening:
          'Diese kamen nach den {{max}} Benachrichtigungen, die wir am Tag schicken. Den Rest findest du auf deiner Wunschliste.',
      },
      see: 'Zur Anzeige',
      wishlist: 'Deine Wunschliste',
      stop: 'Diese E-Mails abbestellen',
      subject: {
        listed: '{{title}} ist zu haben: {{price}}',
        cheaper: '{{title}} ist jetzt günstiger: {{price}}',
        sold: '{{title}} ist verkauft',
      },
      opening: {
        wish: 'Ein Spiel von deiner Wunschliste ist zu haben.',
        search: 'Zu deiner gespeicherten Suche gibt es eine neue Anzeige.',
        cheaper: 'Eine gemerkte Anzeige hat einen niedrigeren Preis.',
        sold: 'Eine gemerkte Anzeige ist verkauft.',
      },
    },
    unsubscribe: {
      question: {
        heading: 'Benachrichtigungen abbestellen?',
        text: 'Deine Wunschliste bleibt, E-Mails zu deinen Angeboten auch.',
      },
      broken: {
        heading: 'Dieser Link funktioniert nicht',
        text: 'Er ist unvollständig, oder das Konto wurde gelöscht. Benachrichtigungen lassen sich auch in der App ausschalten.',
      },
      done: { heading: 'Benachrichtigungen sind aus', text: 'Du kannst sie jederzeit wieder einschalten.' },
      stop: 'E-Mails abbestellen',
      toWishlist: 'Zur Wunschliste',
    },
    expiry: {
      subject: 'Deine Anzeige für {{title}} ist abgelaufen',
      line: '- {{title}} ({{platform}})',
      reservedLine: '- {{title}} ({{platform}}), reserviert: nach der Übergabe als verkauft markieren',
      text: `Eine Anzeige wird nach {{days}} Tagen pausiert, dann finden Käufer sie nicht mehr. Ihre Angebote und ein Deal bleiben, wie sie sind.

{{ads}}

Noch zu haben? Wähle „Alle verlängern“ für weitere {{days}} Tage:
{{link}}`,
    },
    noRoom: {
      subject: 'Einige deiner Anzeigen sind pausiert',
      text: `Du kannst {{max}} aktive Anzeigen für ein Spiel haben. Die Moderation hat eine Anzeige wieder eingeblendet oder zwei Spiele zusammengeführt. Dadurch hast du mehr für {{title}}, und die übrigen sind pausiert.

Du kannst sie fortsetzen, sobald Platz ist:
{{link}}`,
    },
    request: {
      subject: {
        one: 'Ein Spiel, das du vorgeschlagen hast, ist im Katalog',
        other: 'Spiele, die du vorgeschlagen hast, sind im Katalog',
      },
      alreadyListed:
        'Was du schon eingestellt hast, steht jetzt unter dem Titel aus dem Katalog. Du musst es nicht neu einstellen.',
      sell: 'Spiel verkaufen:\n{{link}}',
    },
    report: {
      received: 'Deine Meldung ist angekommen',
      thanks:
        'Danke für deine Meldung. Die Moderation sieht sie sich an, und wir schicken dir die Entscheidung per E-Mail.',
      staysSecret: 'Das Mitglied erfährt nicht, wer es gemeldet hat.',
      decided: 'Die Entscheidung zu deiner Meldung',
      outcome: {
        hide: 'Danke für deine Meldung. Die Moderation hat gehandelt: Die Anzeige ist nicht mehr auf dem Marktplatz.',
        suspend:
          'Danke für deine Meldung. Die Moderation hat gehandelt: Das Mitglied ist gesperrt, seine Anzeigen sind ausgeblendet.',
        dismiss: 'Danke für deine Meldung. Die Moderation hat sie geprüft und nichts unternommen.',
        hideRating: 'Danke für deine Meldung. Die Moderation hat gehandelt: Die Bewertung ist entfernt.',
      },
      objection: 'Wenn du das anders siehst, schreib an {{contact}} und nenne die Meldung {{id}}.',
      about: {
        ad: 'Gemeldet: Anzeige {{id}}, am {{date}}',
        member: 'Gemeldet: Mitglied {{id}}, am {{date}}',
        conversation: 'Gemeldet: Unterhaltung {{id}}, am {{date}}',
        rating: 'Gemeldet: Bewertung {{id}}, am {{date}}',
      },
      game: 'Spiel: {{title}}',
      member: 'Mitglied: {{name}}',
      forVisitors:
        'Diese Adresse wurde bei einer Meldung auf {{site}} angegeben. Wenn du das nicht warst, ignoriere diese E-Mail. An eine Adresse schreiben wir zu höchstens {{max}} Meldungen am Tag.',
    },
    decision: {
      hide: {
        subject: 'Deine Anzeige wurde ausgeblendet',
        effect:
          'Niemand sonst sieht sie, und ihre offenen Angebote sind beendet. Ihre Fotos bewahren wir {{days}} Tage auf.',
      },
      restore: {
        subject: 'Deine Anzeige ist wieder eingeblendet',
        effect: 'Die Entscheidung, sie auszublenden, ist aufgehoben. Angebote, die damals endeten, bleiben beendet.',
      },
      suspend: {
        subject: 'Dein Konto ist gesperrt',
        effect:
          'Deine Anzeigen sind ausgeblendet, deine offenen Angebote und Deals sind beendet, und bis zur Aufhebung der Sperre kannst du nichts einstellen, anbieten oder schreiben. Du kannst dich weiter anmelden und deine Daten herunterladen oder löschen. Das Löschen des Kontos hebt die Sperre nicht auf.',
      },
      reinstate: {
        subject: 'Dein Konto ist nicht mehr gesperrt',
        effect:
          'Die durch die Sperre ausgeblendeten Anzeigen sind zurück. Angebote, die damals endeten, bleiben beendet.',
      },
      ad: 'Anzeige: {{title}}\n{{link}}',
      waitsForSeller: 'Sie erscheint wieder, sobald deine Sperre aufgehoben ist.',
      statement: `Diese Entscheidung hat ein Mensch getroffen, kein Programm. Sie stützt sich auf unsere Nutzungsbedingungen:
{{terms}}

Du kannst innerhalb von {{days}} Tagen kostenlos widersprechen. Nenne die Entscheidung {{id}}, sag, warum sie falsch ist, und schreib an {{contact}}

Du kannst dich auch an eine außergerichtliche Streitbeilegungsstelle oder an ein Gericht wenden.`,
      hideRating: {
        subject: 'Eine Bewertung von dir wurde entfernt',
        effect: 'Sie wird nicht mehr gezeigt und zählt nicht mehr.',
      },
      restoreRating: {
        subject: 'Eine Bewertung von dir ist wieder da',
        effect: 'Die Entscheidung, sie zu entfernen, wurde zurückgenommen.',
      },
    },
    address: {
      code: {
        signIn:
          'Gib {{code}} ein, um dich künftig mit dieser Adresse bei {{site}} anzumelden. Der Code gilt zehn Minuten.\n\nWenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
        contact:
          'Gib {{code}} ein, um diese Adresse bei {{site}} als Kontaktadresse zu nutzen. Der Code gilt zehn Minuten.\n\nWenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
      },
      changed: 'Deine Anmeldeadresse wurde geändert',
      notice:
        'Dein Konto bei {{site}} meldet sich jetzt mit {{email}} an und nicht mehr mit dieser Adresse.\n\nWenn du das nicht warst, schreib sofort an {{contact}}',
    },
    warning: {
      subject: 'Schick kein Geld an ein Mitglied, das wir gesperrt haben',
      text: 'Du hattest kürzlich mit einem Mitglied zu tun, dessen Konto wir jetzt gesperrt haben. Schick kein Geld und kein Spiel.\n\nMitglied: {{name}}\nSpiel: {{title}}\n\nWenn du schon bezahlt und nichts bekommen hast, wende dich an deine Bank und die Polizei und schreib an {{contact}}',
    },
    rejection: {
      subject: 'Ein Titel, den du gesucht hast, wurde abgelehnt',
      lost: {
        wish: 'Die Moderation hat den Titel „{{title}}“ abgelehnt. Er steht deshalb nicht mehr auf deiner Wunschliste.',
        exchange:
          'Die Moderation hat den Titel „{{title}}“ abgelehnt. Deine Anzeige sucht ihn deshalb nicht mehr im Tausch. Sie bleibt zum Verkauf online, samt Angeboten und einem etwaigen Deal.',
      },
    },
  },

  preview: {
    needsScripts: '{{site}} braucht JavaScript.',
    openToExchange: 'Tausch möglich',
    noCopy: 'Gerade kein Exemplar zu haben',
    copies: { one: '{{count}} Exemplar zu haben', other: '{{count}} Exemplare zu haben' },
    manyCopies: 'Über {{count}} Exemplare zu haben',
    copiesFrom: '{{copies}}, ab {{price, money}}',
  },

  permission: {
    NSCameraUsageDescription: 'Fotografiere ein Spiel, das du verkaufst.',
    NSPhotoLibraryUsageDescription: 'Wähle Fotos von einem Spiel, das du verkaufst.',
    NSLocationWhenInUseUsageDescription:
      'Zeigt, wie weit jedes Spiel entfernt ist. Dein Standort wird auf etwa einen Kilometer gerundet.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Zeigt, wie weit jedes Spiel entfernt ist. Dein Standort wird auf etwa einen Kilometer gerundet.',
  },

  legal: {
    picture: 'Bild',
    demo: 'Das ist eine Demo: Ihre Anzeigen und Verkäufer sind Beispiele.',
    notGiven: 'vom Betreiber nicht angegeben',
    noContact: 'den Betreiber, der noch keine E-Mail-Adresse angegeben hat',
    operator: '- **Name:** {{name}}\n- **Anschrift:** {{address}}\n- **E-Mail:** {{email}}',
    service: {
      database:
        '**Ein Datenbankanbieter** speichert für uns dein Konto, deine Anzeigen, Angebote, Nachrichten und unsere übrigen Daten. Was du löschst, kann noch eine Zeit lang in seinen Protokollen und Sicherungen bleiben.',
      search:
        '**Ein Suchanbieter** hält für uns eine Kopie der aktiven Anzeigen, jeweils mit dem Mittelpunkt ihres Orts. Er erhält deine Suchbegriffe und den ungefähren Standort der Suche, aber weder deinen Namen noch deine Adresse.',
      storage:
        '**Ein Speicheranbieter** bewahrt für uns die Fotos auf. Sie erreichen dich über unseren Server, deshalb sieht er deine IP-Adresse nicht.',
      mailgun: '**Mailgun** stellt unsere E-Mails zu und erhält dafür deine Adresse und den Text jeder E-Mail.',
      noMail:
        '**Kein E-Mail-Dienst** ist eingerichtet. E-Mails werden auf dem Server ausgegeben und gespeichert, wo der Betreiber sie lesen kann. Die Kopie bleibt, bis der Betreiber sie entfernt oder du dein Konto löschst.',
      youTube: '**YouTube** (Google) wird nur kontaktiert, wenn du das Video zu einem Spiel abspielst.',
      adMob:
        '**AdMob** (Google) liefert die Werbebanner in der Handy-App, falls deine App welche zeigt. Wo das Gesetz eine Einwilligung verlangt, fragt es vorher, und du kannst deine Antwort im Konto ändern. Google erhält dann deine IP-Adresse und Angaben zu deinem Gerät. Die Web-App nutzt es nicht.',
      banner: '**Unser eigenes Banner** in der Web-App wird von {{host}} geladen, wo man deine IP-Adresse sieht.',
      webPush:
        '**Der Push-Dienst deines Browsers** (Google, Mozilla, Microsoft oder Apple) überträgt unsere Push-Mitteilungen, wenn du sie erlaubst. Er sieht, wann eine gesendet wird, und kann sie nicht lesen.',
      fcm: '**Firebase Cloud Messaging** (Google), auf einem iPhone auch Apple, überträgt unsere Push-Mitteilungen an die App, wenn du sie erlaubst. Sie bekommen den Text: Spieltitel, Name des Mitglieds und was passiert ist, aber keine Nachricht.',
      smtp: '**Ein Mailserver** stellt unsere E-Mails zu und erhält dafür deine Adresse und den Text jeder E-Mail.',
    },
    terms: `Auf {{site}} kannst du gebrauchte Konsolenspiele kaufen, verkaufen und tauschen. Mit der Anmeldung akzeptierst du diese Bedingungen.

## Wer den Marktplatz betreibt

{{operator}}

## Deals schließen die Mitglieder untereinander

Wir zeigen Anzeigen und leiten Angebote und Nachrichten weiter. Wir nehmen keine Gebühr, wickeln keine Zahlung ab, prüfen
kein Spiel und sind nicht Vertragspartei. Bezahlt wird bei der Übergabe oder per Nachnahme. **Zahl nie im Voraus.** Wir
fragen dich nie nach Geld oder nach deinem Anmeldecode.

Eine Anzeige wird nach {{adDays}} Tagen pausiert, und ein Angebot ohne Antwort endet nach {{offerDays}} Tagen. Ist ein
Angebot angenommen, sieht jede Seite die Kontaktadresse der anderen und kann sie {{ratingDays}} Tage lang bewerten.

Die Rechte an deinen Texten und Fotos bleiben bei dir. Du erlaubst uns, sie so lange zu speichern und zu zeigen, wie es
die [Datenschutzerklärung](/privacy) sagt.

## Was verboten ist

- Anbieten, was du nicht hast, oder gestohlene, gefälschte oder raubkopierte Spiele
- Anzeigen, die über Spiel, Zustand oder Preis täuschen oder kein Spiel anbieten
- Vorkasse verlangen oder andere auf fremde Seiten locken, um sie zu betrügen
- Sich als jemand anderes oder als dieser Marktplatz ausgeben
- Drohungen, Beleidigungen, Hass, sexuelle Inhalte und alles andere, was rechtswidrig ist
- Persönliche Daten anderer veröffentlichen oder Fotos, an denen du keine Rechte hast
- Spam, falsche Bewertungen und Meldungen, von denen du weißt, dass sie falsch sind
- Ausgeblendetes erneut einstellen oder eine Sperre oder Blockierung umgehen

## Melden und Blockieren

Alle können eine Anzeige, eine Bewertung oder ein Mitglied melden, Mitglieder auch eine eigene Unterhaltung. Du bekommst eine Bestätigung
und später die Entscheidung. Wen du meldest, erfährt nicht, wer du bist.

Blockierst du ein Mitglied, enden die offenen Angebote zwischen euch. Angebote, Nachrichten und Benachrichtigungen hören in
beide Richtungen auf, und du siehst seine Anzeigen nicht mehr. Deine Blockierungen stehen im [Konto](/account).

## Moderation

Über jede Meldung entscheidet ein Mensch. Die Moderation kann sie verwerfen, die Anzeige ausblenden, die Bewertung entfernen oder das Mitglied
sperren. Eine Sperre blendet die Anzeigen und Bewertungen des Mitglieds aus, beendet seine Deals und warnt alle, die kürzlich mit ihm zu tun hatten. Wer gesperrt ist, kann seine Daten
weiter herunterladen und löschen, und das Löschen des Kontos hebt die Sperre nicht auf. Die Moderation korrigiert außerdem
Spieltitel, die Mitglieder anlegen, ordnet sie zu oder lehnt sie ab, und sie kann verbieten, ein Spiel einzustellen.

Einige Prüfungen laufen automatisch:

- Ein Name, der sich als Marktplatz ausgibt oder einen Link enthält, wird abgelehnt.
- Die genaue Wiederholung einer ausgeblendeten Anzeige wird abgelehnt.
- Eine Bewertung mit Adresse, Telefonnummer oder Link wird abgelehnt.
- Die Zahl der Anzeigen für ein Spiel, der Fotos, Angebote und Nachrichten eines Mitglieds ist begrenzt.
- In den ersten {{newMemberDays}} Tagen eines Mitglieds geht eine Anzeige mit Link oder Telefonnummer an die Moderation, ebenso eine solche Änderung an einer gemeldeten Anzeige. Sie bleibt online, solange sie niemand ausblendet.

Software allein blendet nichts aus und sperrt niemanden.

## Widerspruch

Blenden wir deine Anzeige aus oder sperren wir dich, schicken wir dir den Grund per E-Mail. Dagegen, oder gegen die Entscheidung zu deiner Meldung, kannst du innerhalb von {{objectionDays}} Tagen Widerspruch einlegen: Schreib an {{contact}}. Ausblenden und Sperren lassen sich
rückgängig machen. Der Weg zu einem Gericht oder einer Streitbeilegungsstelle steht dir weiter offen.

## Kündigung und Änderungen

Im [Konto](/account) kannst du jederzeit deine Daten herunterladen und dein Konto löschen.

Ändern sich diese Bedingungen, ändert sich auch die Version unten. Wir halten fest, welche Version du bei deiner letzten Anmeldung akzeptiert hast.`,
    privacy: `Stöbern kannst du ohne Konto. Wir speichern, was ein Marktplatz braucht, und verkaufen nichts davon.

## Wer verantwortlich ist

{{operator}}

## Was wir speichern und wer es sieht

- **Deine Anmeldeadresse**, deine Sprache, deine Einstellung zu Benachrichtigungen und die Bedingungen, die du akzeptiert hast. Andere Mitglieder sehen das nicht.
- **Deine Geräte:** zu jeder Anmeldung die Art des Browsers und Systems, der Tag der letzten Nutzung und, wenn du Push erlaubst, die Push-Adresse. Nur du siehst sie.
- **Deine Kontaktadresse.** Das ist deine Anmeldeadresse, bis du sie änderst. Die andere Seite eines angenommenen Angebots sieht sie.
- **Anzeigename, Ort, Beitrittsdatum, Zahl deiner Deals und deine Bewertungen.** Sie sind öffentlich, sobald du eine Anzeige, ein Angebot oder eine Nachricht verfasst hast. Das gilt auch für Bewertungen, die du abgibst.
- **Deine PLZ oder dein Ort.** Andere sehen den Ort und eine Entfernung in ganzen Kilometern von dessen Mittelpunkt. Aus wenigen solchen Entfernungen lässt sich dein PLZ-Gebiet erkennen. Gibst du nur einen Ort an, erkennt man nur den Ort.
- **Deine Anzeigen und Fotos** sind öffentlich. Fotos speichern wir ohne Metadaten wie den Aufnahmeort.
- **Angebote und Nachrichten** sind für dich und die andere Seite. Die Moderation kann eine Unterhaltung samt Fotos nur sehen, wenn sie gemeldet wurde.
- **Eine Postanschrift oder einen Treffpunkt** sieht nur die andere Seite des Deals. Wir löschen beides, wenn der Deal abgesagt wird, und 30 Tage nach seinem Abschluss.
- **Was passiert ist**, in deinen Unterhaltungen und auf deiner Wunschliste, und ob du es gesehen hast, siehst nur du. Die andere Seite sieht die Schritte eures Deals.
- **Wunschliste, Benachrichtigungen und Blockierungen** samt gespeicherten Suchen und gemerkten Anzeigen siehst nur du, mit einer Ausnahme: Solange eine deiner Anzeigen jedes Spiel im Tausch nimmt, sieht ein Mitglied, mit dem sie einen Tauschtreffer ergibt, dass du sein Spiel suchst. Mehr von deiner Wunschliste sieht es nicht. Wer eine Anzeige einstellt, sieht, wie viele sie sich gemerkt haben.  Die Moderation sieht die Spieltitel, die du vorschlägst oder anlegst.
- **Meldungen:** wer gemeldet hat (bei Gästen die Adresse), der Grund, die Notiz und eine Kopie des Gemeldeten. Sie sind für die Moderation. Die gemeldete Person erfährt nie, wer es war.
- **Entscheidungen der Moderation**, jeweils mit Urheber und Grund.

Der Betreiber hat Zugriff auf die Datenbank selbst. Wir nutzen deine Daten, um dir den Dienst zu bieten, für den du dich
angemeldet hast, und um ihn vor Betrug und Missbrauch zu schützen. Benachrichtigungen zur Wunschliste schicken wir nur mit
deiner Einwilligung, die du im Konto oder in jeder Benachrichtigung widerrufen kannst.

In deinen ersten {{newMemberDays}} Tagen werden deine Anzeigen automatisch auf Links und Telefonnummern geprüft. Die [Nutzungsbedingungen](/terms)
beschreiben diese und die übrigen Prüfungen.

## Dein Gerät

Wenn du es erlaubst, wird dein Standort auf etwa einen Kilometer gerundet und mit deinen Anfragen gesendet, um Entfernungen
zu berechnen. Gespeichert wird er nur, wenn du eine Suche oder einen Wunsch mit Entfernung speicherst. Sitzung, Profil, Sprache, Entwürfe, Filter, ungesendete Nachrichten, deine letzten Unterhaltungen und die zuletzt
angesehenen Anzeigen bleiben auf deinem Gerät. Wir setzen keine Cookies.

Unsere Protokolle enthalten keine E-Mail- oder IP-Adresse. Um die Zahl der Anfragen zu begrenzen, zählen wir sie unter einem
mit einem Schlüssel gebildeten Hashwert deines Kontos oder, bei Gästen, der IP-Adresse. Ebenso vermerken wir, dass du eine Unterhaltung
geöffnet hast, um dir die E-Mail dazu zu ersparen. Beides wird binnen zwei Stunden gelöscht und ist nicht Teil deines Downloads.

## Andere Dienste

{{services}}

## Wie lange wir speichern

- Eine Sitzung gilt {{sessionDays}} Tage, ein Anmeldecode {{codeMinutes}} Minuten. Eine neue Adresse, die du nicht bestätigst, wird binnen Stunden gelöscht, eine frühere, sobald sie von der Änderung erfahren hat. Anfragen nach Codes und Fehlversuche werden binnen Stunden gelöscht, samt dem Hashwert deiner IP-Adresse.
- Eine Anzeige wird nach {{adDays}} Tagen pausiert. Löschst du sie, werden Beschreibung, Ort und Fotos gelöscht.
- Ein Foto, das in keiner Anzeige ist, wird nach {{photoDays}} Tagen gelöscht.
- Die Fotos einer ausgeblendeten Anzeige bewahren wir {{objectionDays}} Tage nur für die Moderation auf, damit sich die Entscheidung rückgängig machen lässt. So lange bleibt auch ein Fingerabdruck der Anzeige, selbst wenn du sie löschst, damit sie nicht erneut eingestellt wird.
- Die Notiz einer Meldung, ihr Urheber und die Kopie des Gemeldeten werden {{objectionDays}} Tage nach der Entscheidung gelöscht. Das Löschen der gemeldeten Anzeige oder des Kontos löscht die Kopie nicht früher.
- Der Rest bleibt, bis du dein Konto löschst.

## Deine Daten herunterladen und löschen

Im Konto gibt dir „Meine Daten herunterladen“ eine Datei mit dem, was wir über dich speichern, samt deinen Fotos. Nicht enthalten ist, was
verraten würde, wer dich gemeldet oder blockiert oder wer entschieden hat, außerdem offene Meldungen über dich, die zu
Meldungen aufbewahrten Kopien und Anmeldegeheimnisse.

„Konto löschen“ löscht sofort deine Adressen, Namen, Ort, Fotos, Wunschliste, Blockierungen und die Texte deiner
Anzeigen. **Die App brauchst du dafür nicht:** Melde dich in einem beliebigen Browser unter {{accountPage}} an. Beides geht auch, wenn du gesperrt bist.

Das überdauert dein Konto:

- Spiel, Bedingungen und Daten deiner Anzeigen und Angebote, die Daten deiner Unterhaltungen und ob deine Bewertungen gut oder schlecht waren. Sie gehören zum Verlauf anderer Mitglieder und tragen weder deinen Namen noch deine Worte.
- Deine Nachrichten, für {{keptDays}} Tage und ohne deinen Namen, damit die Empfänger sie noch lesen und melden können.
- Ein mit einem Schlüssel gebildeter Hashwert deiner Adresse, für diese {{keptDays}} Tage, wenn du Angebote oder Nachrichten hattest, und solange eine Meldung über dich offen ist. Durch ihn gelten eine Sperre und die Blockierungen anderer auch für ein neues Konto mit dieser Adresse.
- Ein Spieltitel, den du angelegt hast, solange ein anderes Mitglied ihn nutzt.
- Meldungen von dir, nicht mehr mit dir verknüpft, und Kopien des Gemeldeten, für die oben genannte Zeit.
- Das Protokoll der Moderationsentscheidungen mit ihren Gründen, ohne deinen Namen und deine Adresse.
- Wenn du gesperrt bist, der Grund und ein Hashwert deiner Adresse für {{suspensionDays}} Tage, damit eine neue Anmeldung die Sperre nicht aufhebt.
- Zugestellte E-Mails und Sicherungen, die der Betreiber früher angelegt hat.

## Deine Rechte

Du kannst Auskunft, Berichtigung, Löschung und Übertragung deiner Daten verlangen, ihre Nutzung einschränken oder ihr
widersprechen. Schreib an {{contact}}. Du kannst dich auch bei einer Datenschutzbehörde beschweren.`,
    imprint: `## Wer diesen Marktplatz betreibt

{{operator}}

## Kontakt

Mitglieder, Gäste und Behörden schreiben an {{contact}}.

Um uns auf eine rechtswidrige oder falsche Anzeige hinzuweisen, wähle auf ihrer Seite „Melden“. Dafür brauchst du kein Konto.

Jede Anzeige stammt von dem Mitglied, das dort genannt ist. Siehe die [Nutzungsbedingungen](/terms) und die [Datenschutzerklärung](/privacy).`,
  },

  deal: {
    waitsForYou: 'Du bist dran: {{name}} wartet auf deine Antwort',
    waitingFor: '{{name}} hat noch nicht geantwortet',
    onHold: 'Annehmen geht gerade nicht, weil ein Spiel darin für einen anderen Deal reserviert ist',
    open: 'Zur Unterhaltung',
    answer: 'Antworten',
    youAreSuspended: 'Dein Konto wurde gesperrt.',
    offBecause: 'Der Deal ist abgesagt. {{why}}',
    endedBecause: 'Das Angebot ist beendet. {{why}}',
    expired: 'Das Angebot ist abgelaufen',
    step: {
      offered: { mine: 'Du hast ein Angebot gemacht', theirs: '{{name}} hat ein Angebot gemacht' },
      countered: { mine: 'Du hast ein Gegenangebot gemacht', theirs: '{{name}} hat ein Gegenangebot gemacht' },
      accepted: { mine: 'Du hast angenommen', theirs: '{{name}} hat angenommen' },
      declined: { mine: 'Du hast abgelehnt', theirs: '{{name}} hat abgelehnt' },
      withdrawn: { mine: 'Du hast dein Angebot zurückgezogen', theirs: '{{name}} hat das Angebot zurückgezogen' },
      calledOff: { mine: 'Du hast den Deal abgesagt', theirs: '{{name}} hat den Deal abgesagt' },
      completed: {
        mine: 'Du hast auch bestätigt. Der Deal ist abgeschlossen',
        theirs: '{{name}} hat auch bestätigt. Der Deal ist abgeschlossen',
      },
      priceChanged: {
        mine: 'Du hast den Preis auf {{price, money}} geändert',
        theirs: '{{name}} hat den Preis auf {{price, money}} geändert',
      },
      meetingProposed: { mine: 'Du hast ein Treffen vorgeschlagen', theirs: '{{name}} hat ein Treffen vorgeschlagen' },
      meetingAgreed: { mine: 'Du hast dem Treffen zugestimmt', theirs: '{{name}} hat dem Treffen zugestimmt' },
      addressGiven: { mine: 'Du hast deine Anschrift angegeben', theirs: '{{name}} hat eine Anschrift angegeben' },
      shipped: { mine: 'Du hast das Paket abgeschickt', theirs: '{{name}} hat das Paket abgeschickt' },
      confirmed: { mine: 'Du hast die Übergabe bestätigt', theirs: '{{name}} hat die Übergabe bestätigt' },
      disputed: { mine: 'Du hast der Übergabe widersprochen', theirs: '{{name}} hat der Übergabe widersprochen' },
    },
    next: {
      meet: 'Mach mit {{name}} Zeit und Ort aus',
      agree: '{{name}} schlägt ein Treffen vor',
      address: '{{name}} braucht deine Anschrift',
      ship: 'Schick das Paket an {{name}}',
      in_person: 'Bestätige, sobald du {{name}} getroffen hast',
      cod: 'Bestätige, sobald das Paket von {{name}} da ist',
      answerClaim: '{{name}} sagt, dass die Übergabe stattgefunden hat',
      awaitConfirmation: '{{name}} muss noch bestätigen',
    },
    awaiting: {
      meet: '{{name}} muss noch ein Treffen vorschlagen',
      agree: '{{name}} muss noch zustimmen',
      address: 'Die Anschrift von {{name}} fehlt noch',
      ship: '{{name}} muss das Paket noch abschicken',
      confirm: 'Das Paket ist unterwegs zu {{name}}',
    },
    reminder: {
      meetingSoon: 'Dein Treffen mit {{name}} ist bald',
      reminded: 'Dein Deal mit {{name}} wartet auf deinen nächsten Schritt',
      stalled: '{{name}} hat seit drei Tagen nichts unternommen',
      unopposed: 'Niemand hat widersprochen, daher ist dein Deal mit {{name}} abgeschlossen',
    },
  },

  push: {
    question: {
      offer: 'Antwort sofort erfahren?',
      ad: 'Von Angeboten sofort erfahren?',
      wish: 'Von neuen Anzeigen sofort erfahren?',
    },
    allow: 'Push erlauben',
  },
};
