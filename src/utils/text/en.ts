// Every sentence of the product. docs/languages.md says how to add one, and LOOK.md which word to use for what.

export const en = {
  language: {
    name: 'English',
    notDownloaded: 'This language could not be downloaded. Check your connection, then load the page again',
  },

  format: { decimalMark: '.', money: '{{amount}} €', quoted: '“{{text}}”' },

  time: {
    locale: 'en-GB',
    months: 'January February March April May June July August September October November December',
    datePattern: 'D MMMM YYYY',
    monthPattern: 'MMMM YYYY',
    clockPattern: 'HH:mm',
    today: 'Today',
    yesterday: 'Yesterday',
    justNow: 'just now',
    ago: {
      minutes: '{{count}} min ago',
      hours: '{{count}} h ago',
      days: '{{count}} d ago',
      months: '{{count}} mo ago',
      years: '{{count}} y ago',
    },
    tomorrow: 'Tomorrow',
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    dayPattern: 'D/M',
  },

  site: { purpose: 'Buy, sell and exchange used console games with players near you.' },

  ui: {
    close: 'Close',
    back: 'Back',
    cancel: 'Cancel',
    next: 'Next',
    continue: 'Continue',
    done: 'Done',
    save: 'Save',
    edit: 'Edit',
    change: 'Change',
    choose: 'Choose',
    discard: 'Discard',
    undo: 'Undo',
    share: 'Share',
    notNow: 'Not now',
    tryAgain: 'Try again',
    sendAgain: 'Send again',
    showMore: 'Show more',
    showLess: 'Show less',
    loading: 'Loading',
    clearSearch: 'Clear search',
    waiting: '{{name}}, {{count}} waiting',
    new: '{{count}} new',
    characters: '{{length}} of {{max}} characters',
    fieldAbove: 'A field above needs your attention',
    unknownError: 'Something went wrong. Try again',
    stale: {
      offline: 'You’re offline. This is what you saw last.',
      failed: 'Could not update. This is what you saw last.',
      slow: 'Still loading. This is what you saw last.',
    },
    screenFailed: {
      download: 'This screen could not be downloaded. Check your connection',
      crash: 'This screen stopped because of a fault in the app',
    },
    advertisement: 'Advertisement',
    opensNewTab: '{{name}} (opens in a new tab)',
  },

  screen: {
    Browse: 'Browse',
    Wishlist: 'Wishlist',
    Offers: 'Offers',
    MyAds: 'My ads',
    Account: 'Account',
    Ad: 'Ad',
    Game: 'Game',
    Conversation: 'Messages',
    Member: 'Member',
    Wish: 'On sale now',
    Swaps: 'Exchange matches',
    Wizard: 'Sell a game',
    SellSeveral: 'Sell several',
    Terms: 'Terms',
    Privacy: 'Privacy',
    Imprint: 'Imprint',
    Moderation: 'Moderation',
    Case: 'Report',
  },

  tab: {
    Browse: 'Browse',
    Wishlist: 'Wishlist',
    Offers: 'Offers',
    MyAds: 'My ads',
    sell: 'Sell',
  },

  device: {
    offline: 'You’re offline. Check your connection and try again',
    storageFull: 'Could not save to this device. Is its storage full?',
    linkCopied: 'Link copied',
    cannotShare: 'Sharing is not available here. The link is {{url}}',
    cameraRefused: 'The camera is not allowed',
    allowCamera: 'Allow it in Settings, or choose a photo from the library.',
    openSettings: 'Open Settings',
    picker: {
      permission: 'Allow access to the camera and photos in Settings',
      camera_unavailable: 'This device has no camera. Choose from the library',
      others: 'The photo could not be opened. Try another',
    },
    photoGone: 'This photo is no longer on the device. Remove it and add it again',
    photoUnreadable: 'This browser cannot open the file as a picture. Choose a JPEG or PNG',
  },

  place: {
    label: 'Postcode or town',
    missing: 'Enter your postcode or town',
    chooseFromList: 'Choose your place from the list',
    use: 'Use this place',
  },

  account: {
    displayName: 'Display name',
    displayNameHint: 'Shown on your ads, offers, ratings and member page',
    placeHint: 'Others see the town, and can tell the postcode area from distances. Giving only a town shows less',
    saveProfile: 'Save profile',
    introduce: 'Tell other players who you are',
    checkMail: 'Check your e-mail',
    noPassword: 'We e-mail you a code, so there is no password. If you are new, this creates your account.',
    code: 'Code',
    email: 'E-mail address',
    signIn: 'Sign in',
    sendCode: 'Send code',
    changeAddress: 'Change address',
    acceptTerms: 'By continuing you accept the terms.',
    sendingCode: 'Sending a code to {{email}}…',
    codeSent: 'We sent a six-digit code to {{email}}.',
    codeSentAgain: 'We sent another e-mail with a code to {{email}}.',
    codeDelayed: 'Our e-mail is not going out at the moment. We keep trying to send your code for ten minutes.',
    codeFailed: 'We could not send a code to {{email}}. Check the address and try again.',
    codeGone: 'This code has been used or has expired. Ask for a new one.',
    demoSendsNoMail: 'This is a demo and sends no mail. Your code appears in the terminal that runs it.',
    serverSendsNoMail: 'This server sends no mail. Your code appears in the terminal that runs it.',
    suspended: 'Your account is suspended',
    suspendedSince: 'Since {{date}} you cannot sell, offer or write. You can still download or delete your data.',
    reason: 'Reason: {{reason}}',
    howToObject: 'If this is a mistake, you can object within {{days}} days. Write to the address in the imprint.',
    openImprint: 'Open the imprint',
    sessionEnded: 'Your session has ended. Sign in again',
  },

  game: {
    label: 'Game',
    count: { one: '{{count}} game', other: '{{count}} games' },
    platform: 'Platform',
    itsPlatform: 'Its platform',
    anyPlatform: 'Any platform',
    morePlatforms: 'More platforms',
    otherPlatforms: 'Others',
    otherConsole: 'Other console',
    titleOn: '{{title}} on {{platform}}',
    title: 'Title',
    provisional: 'Not yet in the catalogue',
    cover: 'Cover of {{title}}',
    about: 'About the game',
    playVideo: 'Play video',
    video: 'Video {{number}}',
    videoFrame: 'Game video',
    fromIgdb: 'Game information from IGDB.com',
    allCopies: 'All copies and prices',
    showingResultsFor: 'Showing results for “{{text}}”',
    find: 'Find a game',
    noneInEdition: 'None in that edition ({{edition}}). Showing other copies of “{{text}}”',
    findVideo: 'Find a video on YouTube',
    fromWikipedia: 'From Wikipedia, CC BY-SA 4.0',
  },

  picker: {
    search: 'Search the catalogue',
    choose: 'Choose a game',
    all: 'All',
    allPlatforms: 'Search all platforms',
    notFound: 'Game not found',
    notFoundOn: 'Game not found on {{platform}}',
    notFoundThere: 'Game not found on that platform',
    showOn: 'Show it on {{names}}',
    showOnAndMore: 'Show it on {{names}} and more',
    notInList: 'Not in the list?',
    request: 'Request addition',
    requestEffect: 'We tell you by e-mail when the game has been added.',
    requested: 'Thanks. We have your request for {{game}}',
    optionalPlatform: 'Platform (optional)',
    titleHint: 'In full, as it is on the box',
    sell: {
      anyway: 'List it anyway',
      effect: 'Your ad goes live at once. For a game that is new to us, it needs a photo of your copy.',
    },
    want: { anyway: 'Name it anyway', effect: 'Your ad asks for the game under this title.' },
    offer: { anyway: 'Offer it anyway', effect: 'The seller sees your game under this title.' },
    wish: { anyway: 'Add it anyway', effect: 'Your wishlist watches for ads under this title.' },
  },

  condition: {
    label: 'Condition',
    new_sealed: { label: 'New, sealed', hint: 'Never opened, still in its wrapper' },
    like_new: { label: 'Like new', hint: 'Complete, with no marks on game or case' },
    good: { label: 'Good', hint: 'Light marks, plays perfectly' },
    worn: { label: 'Worn', hint: 'Clear wear or a damaged case, still plays' },
    disc_only: { label: 'Game only', hint: 'The game without its case or box' },
    disc: { label: 'Disc only', hint: 'The disc without its case' },
    cartridge: { label: 'Cartridge only', hint: 'The cartridge without its case or box' },
  },

  method: { sale: 'Sale', exchange: 'Exchange', in_person: 'In person', cod: 'Cash on delivery' },

  ad: {
    count: { one: '{{count}} ad', other: '{{count}} ads' },
    price: 'Price',
    priceOrOffer: '{{price, money}} or offer',
    offersFrom: 'Offers from {{price, money}}',
    offersOnly: 'Offers',
    asking: 'Asking {{price, money}}',
    priceMode: { fixed: 'Fixed price', offers: 'Open to offers', swap: 'Exchange only' },
    exchangeFor: 'Exchange for {{game}}',
    exchangeForAny: 'Exchange for any game',
    topUpBy: { seller: 'The seller adds {{amount, money}}', buyer: 'The buyer adds {{amount, money}}' },
    deliveryCosts: 'Delivery costs {{amount, money}}',
    freeDelivery: 'Free delivery',
    kmAway: '{{km}} km away',
    posted: 'Posted {{date}}',
    fromSeller: 'From the seller',
    reserved: 'Reserved',
    expired: 'Expired',
    takenDown: 'Taken down',
    state: { paused: 'Ad paused', sold: 'Sold', hidden: 'Ad taken down', deleted: 'Ad deleted' },
    pendingOffers: { one: '{{count}} pending offer', other: '{{count}} pending offers' },
    expiredCount: { one: '{{count, number}} ad has expired', other: '{{count, number}} ads have expired' },
    loading: 'Loading ads',
    gone: 'This ad is no longer available',
    browse: 'Browse ads',
    onSale: 'On sale',
  },

  gallery: {
    label: 'Pictures',
    photo: 'Seller’s photo',
    screenshot: 'Screenshot',
    open: 'Open {{picture}} full screen',
    show: 'Show {{picture}}',
    previous: 'Previous picture',
    next: 'Next picture',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    notLoaded: 'This picture has not loaded yet',
    plainPhoto: 'Photo',
    photoOf: 'Photo {{number}} of {{total}}',
  },

  adForm: {
    newGameNeedsPhoto: 'This game is new to us, so your ad needs a photo of your copy.',
    anotherPlatform: 'Another platform',
    edition: 'Edition (optional)',
    editionHint: 'Such as Steelbook or Collector’s Edition',
    exchange: {
      off: { label: 'No exchange', hint: 'Money only' },
      any: { label: 'Any game', hint: 'Buyers can offer a game of their choice' },
      specific: { label: 'A specific game', hint: 'Only the one that you name' },
    },
    wantedGame: 'Game you want',
    iPay: 'I pay',
    buyerPays: 'The buyer pays',
    meetIn: 'Meet the buyer in {{town}}',
    meetAtHome: 'Meet the buyer in your town',
    codHint: 'You post it, and the buyer pays the carrier',
    deliveryCost: 'Delivery cost',
    deliveryCostHint: 'Enter 0 for free delivery',
    place: 'Where the game is',
    placeHint: 'Buyers see the town, and can tell the postcode area from distances. Giving only a town shows less',
    photos: 'Photos ({{count}} of {{max}})',
    photoHint: 'Show the case and the game. Location data is removed from photos.',
    neededPhotoHint: 'This game needs at least one. Show the case and the game. Location data is removed from photos.',
    photosLeftOut: 'An ad can have {{max}} photos, so the rest were left out',
    photoRefused: 'Photo {{number}}: {{reason}}',
    takePhoto: 'Take photo',
    fromLibrary: 'From library',
    yourPhoto: 'Your photo {{number}}',
    uploadingPhoto: 'Uploading photo {{number}}',
    retry: 'Retry',
    retryPhoto: 'Retry photo {{number}}',
    removePhoto: 'Remove photo {{number}}',
    uploading: 'Uploading photos…',
    description: 'Description (optional)',
    descriptionHint: 'The game’s own description is added for you, so tell buyers about your copy',
    draftSaved: 'Draft saved',
    offline: 'You’re offline. Your draft is saved on this device.',
    publishing: 'Publishing {{number}} of {{total}}…',
    live: { one: 'Your ad is live', other: '{{count}} ads are live' },
    needsAnotherLook: 'Your draft needs another look. It is in My ads',
    noAnswer: 'The server did not answer, so this may not have gone through. It is safe to try again',
  },

  prices: {
    sold: {
      label: 'Sold for',
      basis: { one: '{{count, number}} deal', other: '{{count, number}} deals' },
    },
    asking: {
      label: 'Asking now',
      basis: { one: '{{count, number}} ad', other: '{{count, number}} ads' },
    },
    wantedBy: { one: '{{count, number}} player wants this', other: '{{count, number}} players want this' },
  },

  offer: {
    make: { buy: 'Buy for {{price, money}}', price: 'Propose price', exchange: 'Propose exchange' },
    send: 'Send offer',
    sent: 'Offer sent',
    askToBuy: 'Ask to buy',
    askedToBuy: 'You have asked to buy it',
    signIn: 'Sign in to make an offer',
    effect: 'If {{name}} accepts, you see each other’s e-mail address. The marketplace holds no money.',
    yourPrice: 'Your price',
    withoutDelivery: 'Without delivery, which is added to the total',
    message: 'Message (optional)',
    handover: 'Handover',
    topUp: 'Top-up',
    optionalTopUp: 'Top-up (optional)',
    topUpHint: 'Money that evens out the exchange',
    topUpAsStated: 'As the seller’s ad states',
    topUpSuggested: 'Suggested from the two prices: {{theirs, money}} and {{mine, money}}',
    whoPays: 'Who pays the top-up?',
    payer: { me: 'You pay', them: 'You get' },
    youPay: 'You pay {{amount, money}}',
    youGet: 'You get {{amount, money}}',
    noMoney: 'No money changes hands',
    total: 'Total',
    newTotal: 'New total',
    exchangeFor: 'Exchange for',
    offeredCopy: '{{title}} ({{platform}}, {{condition}})',
    party: { buyer: 'Buyer', seller: 'Seller' },
    yourGame: 'Your game',
    yourAds: 'Your ads',
    bothReserved: 'If the exchange is accepted, the ads of both sides are reserved',
    offerOwnAd: 'Offer one of your ads',
    anotherCopy: 'Another copy',
    anotherGame: 'Another game',
    youHaveAnAd: 'You have an ad for this game',
    onlyThisGame: 'The seller exchanges only for this game',
    onlyThisGameOn: 'The seller exchanges only for this game on {{platform}}',
    itsCondition: 'Its condition',
    yourAdFor: 'Your ad for {{title}}',
    theirAdFor: '{{name}}’s ad for {{title}}',
    yours: { first: 'Your offer', counter: 'Your counter-offer' },
    theirs: { first: '{{name}}’s offer', counter: '{{name}}’s counter-offer' },
    yourTurn: 'Your turn',
    status: {
      pending: 'Pending',
      accepted: 'Accepted',
      declined: 'Declined',
      countered: 'Countered',
      withdrawn: 'Withdrawn',
      expired: 'Expired',
      completed: 'Completed',
      calledOff: 'Called off',
      ended: 'Ended',
      disputed: 'Disputed',
    },
    counter: 'Counter',
    counterTitle: 'Counter-offer',
    sendCounter: 'Send counter-offer',
    counterSent: 'Counter-offer sent',
    counterEffect:
      'This replaces {{name}}’s offer. If they accept, you have a deal and see each other’s e-mail address.',
    counterEffectOnTwoAds:
      'This replaces {{name}}’s offer. If they accept, both ads are reserved and you see each other’s e-mail address.',
    accept: { label: 'Accept', question: 'Accept this offer?', counterQuestion: 'Accept this counter-offer?' },
    decline: {
      label: 'Decline',
      question: 'Decline this offer?',
      counterQuestion: 'Decline this counter-offer?',
    },
    withdraw: {
      label: 'Withdraw',
      question: 'Withdraw this offer?',
      counterQuestion: 'Withdraw this counter-offer?',
    },
    acceptEffect: {
      buyer: '{{name}} gets an e-mail, and the game is reserved for you. You see each other’s e-mail address.',
      seller: '{{name}} gets an e-mail, and the game is reserved for them. You see each other’s e-mail address.',
      bothAds: '{{name}} gets an e-mail, and both ads are reserved. You see each other’s e-mail address.',
      allAds: '{{name}} gets an e-mail, and all these ads are reserved. You see each other’s e-mail addresses.',
    },
    otherIsMailed: '{{name}} gets an e-mail.',
    negotiationEnds: '{{name}} gets an e-mail, and the negotiation ends. Earlier offers do not come back.',
    callOff: 'Call off',
    callOffQuestion: 'Call this deal off?',
    keepDeal: 'Keep the deal',
    callOffEffect: {
      buyer: '{{name}} gets an e-mail, and the game is no longer reserved for you.',
      seller: '{{name}} gets an e-mail, and the game is no longer reserved for them.',
      bothAds: '{{name}} gets an e-mail, and neither ad is reserved any more.',
      allAds: '{{name}} gets an e-mail, and none of these ads is reserved any more.',
    },
    onHold: 'On hold',
    counterEffectOnHold:
      'This replaces {{name}}’s offer. They cannot accept it now, since a game in it is reserved for another deal.',
    noAnswer: 'No answer came, so this may or may not have gone through. You will see which once you are back online',
    backToList: 'Back to the list',
    alreadyOffered: 'You already have an offer on this ad',
    noLongerExchanges: 'This ad no longer takes exchanges',
    yourStep: 'Your step',
    andMore: { one: '{{title}} and {{count}} more', other: '{{title}} and {{count}} more' },
    games: { one: '{{count}} game', other: '{{count}} games' },
    becauseOf: '{{title}}: {{text}}',
    several: 'Several games',
    addTheirs: 'Add more from {{name}}',
    changeGames: 'Change the games from {{name}}',
    addOwn: 'Add another of yours',
    yourGames: 'Your games',
    leaveOut: 'Leave out',
    nothingToAdd: 'No other ad fits this offer',
    goOn: 'Go on',
    goOnWith: { one: 'Go on with {{count}} game', other: 'Go on with {{count}} games' },
    extraGone: 'A game that you chose is no longer on sale, and is left out',
    topUpAsBothState: 'From what the ads ask',
  },

  ending: {
    sold: 'The game has been sold.',
    offeredSold: 'The game that was offered in exchange has been sold.',
    soldElsewhere: 'The game was sold to someone else.',
    offeredSoldElsewhere: 'The game that was offered in exchange was sold to someone else.',
    deleted: 'The seller deleted the ad.',
    offeredDeleted: 'The ad that was offered in exchange was deleted.',
    hidden: 'The ad was taken down.',
    offeredHidden: 'The ad that was offered in exchange was taken down.',
    changed: 'The seller changed the ad’s game, platform, condition or edition.',
    offeredChanged: 'The ad that was offered in exchange has another game, platform, condition or edition now.',
    suspended: 'The marketplace has suspended their account. Send them no money and no game.',
    accountDeleted: 'They have deleted their account.',
    corrected: 'A moderator has corrected the game’s platform.',
    agreedOtherWay: 'The same exchange was agreed on the other ad.',
  },

  obstacle: {
    onlyBy: {
      seller: {
        accept: 'Only the seller can accept this offer',
        counter: 'Only the seller can counter this offer',
        decline: 'Only the seller can decline this offer',
        withdraw: 'Only the seller can withdraw this offer',
      },
      buyer: {
        accept: 'Only the buyer can accept this offer',
        counter: 'Only the buyer can counter this offer',
        decline: 'Only the buyer can decline this offer',
        withdraw: 'Only the buyer can withdraw this offer',
      },
    },
    already: {
      accepted: 'This offer is already accepted',
      declined: 'This offer is already declined',
      countered: 'This offer is already countered',
      withdrawn: 'This offer is already withdrawn',
      expired: 'This offer is already expired',
    },
    sold: 'This game is already sold',
    fixedPrice: 'A purchase at the fixed price cannot be countered',
    adGone: 'This ad is no longer available',
    offeredGameGone: 'The offered game is no longer available',
    yoursReserved: 'Your ad is reserved for another deal. Call that deal off first',
    gameReserved: 'The game is reserved for someone else. You can accept if that deal is called off',
    offeredGameReserved: 'The offered game is reserved for someone else. You can accept if that deal is called off',
  },

  rating: {
    rate: 'Rate {{name}}',
    question: 'How did it go?',
    good: 'Good',
    bad: 'Bad',
    words: 'What should others know? (optional)',
    effect:
      'Your rating is public and final. It shows with your name on their page, in place of any that you gave them before.',
    publish: 'Publish rating',
    published: 'Rating published',
    yoursGood: 'Your rating: good',
    yoursBad: 'Your rating: bad',
    removed: 'A moderator has removed your rating',
  },

  member: {
    former: 'A former member',
    since: 'Member since {{month}}',
    noRecord: 'No deals or ratings yet',
    noDeals: 'No deals yet',
    noRatings: 'No ratings yet',
    deals: { one: '{{count, number}} deal', other: '{{count, number}} deals' },
    goodRatings: { one: '{{count, number}} good rating', other: '{{count, number}} good ratings' },
    badRatings: { one: '{{count, number}} bad rating', other: '{{count, number}} bad ratings' },
    mixedRatings: '{{good}}, {{count, number}} bad',
  },

  wish: {
    add: 'Add to wishlist',
    added: 'Added to your wishlist: {{terms}}',
    isWished: 'On your wishlist',
    signIn: 'Sign in, and the game is added',
    show: 'Show your wishlist',
    upTo: 'up to {{price, money}}',
    within: 'within {{km}} km',
    distance: 'Distance',
    noneOnSale: 'None on sale now',
    openToOffers: '{{count}} open to offers',
    onSaleFrom: '{{count}} from {{price, money}}',
    matches: { one: '{{count}} match', other: '{{count}} matches' },
    manyMatches: '{{count}}+ matches',
    consentQuestion: 'Get alerts by e-mail?',
    consentEffect:
      'We write to {{email}} when a game on your wishlist is listed: {{max}} alerts a day at most, and the rest in one digest. You can stop them in Account, or from any alert.',
    noThanks: 'No thanks',
    mailMe: 'E-mail me',
  },

  safety: {
    report: 'Report',
    reportThis: {
      ad: 'Report this ad',
      member: 'Report this member',
      conversation: 'Report this conversation',
      rating: 'Report this rating',
    },
    whatIsWrong: 'What is wrong?',
    note: 'What should we know? (optional)',
    email: 'Your e-mail address',
    emailHint: 'For the receipt and the decision',
    moderatorReads: 'A moderator will read this conversation. The member is not told who reported them.',
    moderatorLooks: 'A moderator will look at it. The member is not told who reported them.',
    send: 'Send report',
    sent: 'Report sent',
    block: 'Block',
    blockQuestion: 'Block {{name}}?',
    blockToo: 'Block {{name}} too?',
    blockEffect:
      'Offers, messages and alerts stop both ways, and you no longer see their ads. Open offers and deals between you end for good. {{name}} gets an e-mail about those, but is not told of the block. You can both still rate a deal.',
    blocked: '{{name}} is blocked',
    unblock: 'Unblock',
    unblockName: 'Unblock {{name}}',
    unblocked: '{{name}} is unblocked',
  },

  reportReason: { fake: 'Scam or fake', wrong_game: 'Wrong game', offensive: 'Offensive', other: 'Something else' },

  ground: {
    fakeAd: 'The ad looks like a scam or offers a fake.',
    wrongGame: 'The ad is not for the game that it names.',
    offensiveAd: 'The ad has offensive words or pictures.',
    cheating: 'You tried to cheat other members.',
    abuse: 'You insulted or harassed other members.',
    spam: 'You posted spam.',
    notAGame: 'This is not a console game.',
    offensiveTitle: 'The title is offensive.',
    personalData: 'The rating gives away someone’s personal data.',
    offensiveRating: 'The rating insults or threatens.',
    illegalGame: 'The law does not allow this game to be offered in public.',
  },

  invalid: {
    value: 'This value is not valid',
    text: 'Enter text',
    tooLong: 'Use {{max}} characters at most',
    tooShort: 'Use {{min}} characters at least',
    boolean: 'Use true or false',
    oneOf: 'Use one of: {{values}}',
    listOf: 'Give a comma-separated list of: {{values}}',
    numberRange: 'Give a number from {{min}} to {{max}}',
    cursor: 'Pass nextCursor from the previous page',
    amount: 'Enter an amount',
    amountFormat: 'Enter an amount, such as 12.50',
    amountTooLong: 'This amount is too long',
    amountNegative: 'An amount cannot be negative',
    amountDecimals: 'Use two decimals at most',
    amountRange: 'Enter an amount from {{min, money}} to {{max, money}}',
    amountAmbiguous: 'Do you mean {{whole, money}} or {{decimal, money}}? Type the one you mean',
    game: 'Choose a game',
    platform: 'Choose a platform',
    condition: 'Choose a condition',
    title: 'Enter the title',
    priceMode: 'Choose a fixed price, offers or exchange only',
    priceRequired: 'Price required',
    minimumAbovePrice: 'The minimum cannot be above the asking price',
    exchangeMode: 'Choose off, any or specific',
    wantedGame: 'Choose the game you want',
    topUpPayer: 'Choose who pays the top-up',
    place: 'Choose a place',
    noHandover: 'Choose at least one way to hand the game over',
    deliveryCostRequired: 'Delivery cost required',
    photoId: 'Give photo ids',
    photoIds: 'Give a list of photo ids',
    tooManyPhotos: 'An ad can have {{max}} photos at most',
    photoTwice: 'The same photo is listed twice',
    photoNeeded: 'Add a photo, since this game is not in the catalogue yet',
    photoNotUploaded: 'A photo has not been uploaded. Retry it or remove it',
    photoTooLarge: 'A photo can be 10 MB at most',
    updatedAt: 'Give the ad’s updatedAt',
    adChangedSince: 'This ad has been changed since you began to edit it',
    itemIsReserved:
      'This copy is reserved for a deal. Call that deal off before you change its game, platform, condition or edition',
    notEditable: {
      sold: 'This ad is sold, so it cannot be edited',
      hidden: 'This ad is hidden, so it cannot be edited',
      deleted: 'This ad is deleted, so it cannot be edited',
    },
    email: 'Enter an e-mail address, such as name@example.com',
    code: 'Enter the six digits from the e-mail',
    country: 'Use a two-letter country code, such as DE',
    termsVersion: 'Give the version of the terms as text',
    link: 'Give the link’s secret',
    home: 'Choose your postcode or town',
    unknownPostcode: 'We don’t know this postcode. Try typing the town instead',
    unknownTown: 'We don’t know this town. Try its English name, a larger town nearby or a postcode',
    message: 'Write a message',
    handover: 'Choose a handover',
    yourPrice: 'Enter your price',
    offeredGame: 'Choose the game you offer',
    ownAd: 'Choose one of your own ads',
    offerType: 'Choose price or exchange',
    handoverNotOffered: 'The seller does not offer this handover',
    noExchange: 'This ad takes no exchanges',
    onlyForGame: 'The seller exchanges only for {{title}}',
    onlyForGameOn: 'The seller exchanges only for {{title}} on {{platform}}',
    priceIsFixed: 'The price is fixed at {{price, money}}',
    belowMinimum: 'The seller takes offers from {{price, money}}',
    from: 'Use pending or accepted',
    samePrice: 'Change the price, or accept the offer',
    sameTopUp: 'Change the top-up, or accept the offer',
    counterWithTopUp: 'An exchange is countered with a top-up',
    dealId: 'Give the id of the accepted offer, or null',
    verdict: 'Choose good or bad',
    adId: 'Give the id of an ad',
    gameId: 'Give the id of a game',
    memberId: 'Give the id of a member',
    conversationId: 'Give the id of a conversation',
    reportSubject: 'Give one of adId, memberId, conversationId and ratingId',
    reportReason: 'Choose a reason',
    reason: 'Give a reason',
    lineKey: 'Give the key of a line',
    year: 'Enter a year, such as 2017',
    catalogueGame: 'Choose a game from the catalogue',
    searchText: 'Give one search text',
    priceOrder: 'The upper price cannot be below the lower one',
    position: 'Searching by distance needs both lat and lng',
    distance: 'Give whole kilometres from 1 to {{max}}',
    searchAway: 'Search unavailable, try again',
    ratingId: 'Give the id of a rating',
    gameBarred: 'This game cannot be listed here. {{reason}}',
    mergePlatform: 'That game is not on this platform. Choose one of its own, or add this one',
    pushDevice: 'Give a browser’s push subscription, or a phone’s token',
    swapOnlyNeedsExchange: 'An ad that is only for exchange needs exchange on',
    swapOnly: 'This ad is only for exchange',
    tooManyGames: 'An offer holds at most {{max}} games from each side',
    notOnTheseTerms: '{{title}} is not to be had on these terms',
    notInOffer: 'That ad is not in this offer',
    keepOneGame: 'Keep at least one game on each side',
    dropToCounter: 'These prices are fixed. Leave out a game, or accept the offer',
    meetingTime: 'Enter a time, such as 18:30',
    meetingPlace: 'Say where you want to meet',
    meetingPassed: 'That time has passed. Propose another',
    meetingTooFar: 'Choose a day within the next {{days}} days',
    addressLine: 'Fill this in',
    carrier: 'Choose a carrier',
    trackingNumber: 'A tracking number has up to 40 letters and digits',
    splitPlatforms: 'Choose at least one platform, and leave at least one',
  },

  browse: {
    search: 'Search games',
    filters: 'Filters',
    demo: 'This is a demo with sample ads. Sign-in codes appear in the terminal.',
    anyDistance: 'Any',
    priceFrom: 'Price from',
    priceTo: 'Price to',
    sortBy: 'Sort by',
    bestMatch: 'Best match',
    sort: { newest: 'Newest', cheapest: 'Cheapest', nearest: 'Nearest' },
    methods: 'Methods',
    postedWithin: 'Posted within',
    posted: { '24h': '24 hours', '7d': '7 days', '30d': '30 days' },
    anyTime: 'Any time',
    platforms: 'Platforms',
    reset: 'Reset',
    apply: 'Apply',
    needsPlace: 'Searching by distance needs a place. Type one, or use your location',
    yourLocation: 'Your location',
    locating: 'Locating…',
    setLocation: 'Set location',
    useLocation: 'Use my location',
    locationRefused: 'This device did not share its location, so type where you are',
    choosePlace: 'Choose a place',
    notLocated: {
      unfiltered: 'Your location could not be found, so these ads are from everywhere.',
      noDistances: 'Your location could not be found, so distances are not shown.',
    },
    noPlace: {
      unfiltered: 'No place is set, so these ads are from everywhere.',
      noDistances: 'No place is set, so distances are not shown.',
    },
    unknownGame: 'We know no game called “{{text}}”',
    nobodySells: 'Nobody is selling {{title}} right now',
    nobodySellsFor: 'Nobody is selling {{platform}} games right now',
    noAds: {
      any: 'No ads',
      anyOn: 'No ads on {{platform}}',
      text: 'No ads for “{{text}}”',
      textOn: 'No ads for “{{text}}” on {{platform}}',
    },
    noFilteredAds: {
      any: 'No ads match these filters',
      anyOn: 'No ads on {{platform}} match these filters',
      text: 'No ads for “{{text}}” match these filters',
      textOn: 'No ads for “{{text}}” on {{platform}} match these filters',
    },
    manyAds: '{{count}}+ ads',
    withoutFilters: '{{ads}} without filters',
    withinKm: '{{ads}} within {{km}} km',
    atAnyDistance: '{{ads}} at any distance',
    showAll: 'Show all ads',
    resetFilters: 'Reset filters',
    nothingYet: 'Nothing is for sale yet. Post the first ad, or name a game that you want and hear when it turns up.',
    wishForAGame: 'Wish for a game',
    pickWish: 'Pick a game for your wishlist',
    wishFor: 'Add {{title}} to wishlist',
  },

  accountPage: {
    beta: 'Beta',
    signedInAs: 'Signed in as {{email}}',
    memberPage: 'Your member page',
    signIn: 'Sign in to sell, buy and exchange',
    signInForData: 'To download your data or delete your account, sign in first.',
    language: 'Language',
    mailLanguage: 'The language of your e-mails is {{language}}. Tap a language to use it for them too',
    alerts: 'E-mail alerts',
    alertsHint: 'Sent to {{email}} when a game on your wishlist is listed',
    blocked: 'Blocked members',
    profileSaved: 'Profile saved',
    adsStay: 'Your ads, if you have any, stay in {{town}}. Edit one to move it',
    moveQuestion: { one: 'Move your ad too?', other: 'Move your {{count}} ads too?' },
    moveEffect: {
      one: 'Buyers still see your ad in {{town}}, and get the distance from there.',
      other: 'Buyers still see your {{count}} ads in {{town}}, and get the distance from there.',
    },
    moveTo: 'Move to {{town}}',
    leaveThere: 'Leave there',
    moved: 'Moved to {{town}}',
    download: 'Download my data',
    downloaded: 'Your data is downloaded',
    notSaved: 'The file could not be saved. Check your connection and that there is room for it, then try again',
    signOut: 'Sign out',
    delete: 'Delete account',
    deleteQuestion: 'Delete your account?',
    deleteEffect:
      'Your ads, photos, name and address are erased at once, and your open offers and deals end: the other side gets an e-mail. Those you wrote to can read and report your messages for {{days}} more days. For that long, and while a report about you is open, a block or a suspension also meets a new account with your address. Ratings that you gave still count, without your name or words. This cannot be undone.',
    deleted: 'Your account is deleted',
    linkHeading: 'Sign in with your link',
    linkSignsIn: 'This signs you in as {{email}}.',
    linkReplaces: 'This signs you in as {{email}}, in place of {{current}}.',
    useCode: 'Use a code instead',
    openInApp: 'I have the app: open it there',
    adPrivacy: 'Advertising privacy options',
    adPrivacyFailed: 'The privacy options could not be opened. Check your connection and try again',
    credits: 'Data credits',
    placesCredit: 'Towns, populations and postcodes: GeoNames, CC BY 4.0',
    gamesCredit: 'Game information, where an ad says so: IGDB.com',
    part: { profile: 'Profile', signIn: 'Sign-in address', contact: 'Contact e-mail', devices: 'Devices' },
    addressUse: {
      signIn: 'Your sign-in codes and all our mail go here. We tell this address when it is changed.',
      contact: 'Shown only to the other side of an accepted offer.',
    },
    newAddress: 'New address',
    codeOnItsWay: 'It is on its way to {{email}}',
    useAddress: 'Use this address',
    addressChanged: 'Address changed',
    deviceName: '{{program}} on {{system}}',
    app: 'The app',
    unknownDevice: 'Unknown device',
    thisDevice: 'This device',
    lastUsed: 'Last used: {{day}}',
    signedInOn: 'Signed in on {{date}}',
    signOutOthers: 'Sign out the others',
    othersSignedOut: 'Your other devices are signed out',
    push: {
      pushDeals: 'Push about deals and messages',
      pushWishes: 'Push about your wishlist',
      allowHere: 'Allow push on this device',
      denied: 'This device blocks push. You can allow it in its settings',
      unsupported: 'This device gets no push. In an iPhone’s browser, add the app to the home screen first',
    },
    signOutQuestion: 'Sign out with unsent messages?',
    unsentAreLost: {
      one: 'Messages in {{count}} conversation have not gone out yet. Signing out drops them.',
      other: 'Messages in {{count}} conversations have not gone out yet. Signing out drops them.',
    },
    wikidataCredit: 'Titles, years and age ratings, if imported: Wikidata, CC0',
    libretroCredit: 'Retro titles, if imported: libretro-database, CC BY-SA 4.0. Pictures belong to their publishers',
  },

  adPage: {
    wish: 'Add game to wishlist',
    paused: 'Paused',
    browseOthers: 'Browse other ads',
    ask: 'Ask the seller',
    signInToAsk: 'Sign in to write to the seller',
    blocked: 'You have blocked this seller, so you cannot make an offer or write',
    offeredToYou: '{{name}} offers you this game in an exchange',
    takesNoOffers: {
      paused: 'This ad is paused and takes no offers',
      sold: 'This ad is sold and takes no offers',
      hidden: 'This ad is hidden and takes no offers',
      deleted: 'This ad is deleted and takes no offers',
    },
    reservedButOpen: 'Reserved, but you can offer in case that deal falls through',
    yours: 'Your ad',
    reserved: { sale: 'Reserved for {{name}}', exchange: 'Reserved for an exchange with {{name}}' },
    done: { sale: 'Sold to {{name}}', exchange: 'Exchanged with {{name}}' },
    expiresOn: 'Expires on {{date}}',
    expiredOn: 'Expired on {{date}}',
    takenDown: 'The marketplace took this ad down',
    downWithSeller: 'It is down for as long as your account is suspended.',
    noReason: 'No reason was recorded.',
    pause: 'Pause',
    resume: 'Resume',
    renew: 'Renew',
    markSold: 'Mark sold',
    delete: 'Delete',
    after: { pause: 'Ad paused', resume: 'Ad is live again', sold: 'Marked as sold', delete: 'Ad deleted' },
    soldQuestion: 'Mark as sold?',
    leavesBrowse: 'The ad leaves Browse for good.',
    leavesEitherWay: 'Either way, the ad leaves Browse for good.',
    buyerQuestion: 'Did the game go to {{name}}?',
    yesTo: 'Yes, to {{name}}',
    toSomeoneElse: 'No, to someone else',
    offersDeclined: {
      one: 'Your {{count}} pending offer is declined by e-mail.',
      other: 'Your {{count}} pending offers are declined by e-mail.',
    },
    offersWithdrawn: {
      one: 'The {{count}} pending offer that you made with it is withdrawn by e-mail.',
      other: 'The {{count}} pending offers that you made with it are withdrawn by e-mail.',
    },
    deleteQuestion: 'Delete this ad?',
    deleteWithDealQuestion: 'Delete this ad and call off its deal?',
    deleteEffect: 'The ad and its photos are erased.',
    deleteEndsDeal: {
      sale: 'The buyer you agreed with gets an e-mail, and no longer sees your e-mail address. If you have handed the game over, mark it sold first.',
      exchange:
        'The player you exchange with gets an e-mail, and no longer sees your e-mail address. If you have handed the game over, mark it sold first.',
    },
    deleteEndsObjection: 'That ends any objection, since a deleted ad cannot be restored.',
    saleEffect: {
      one: 'If so, {{name}} is asked to confirm it. If not, the deal is called off and {{name}} gets an e-mail.',
      other:
        'If so, your {{count}} ads in this deal are sold, and {{name}} is asked to confirm it. If not, the deal is called off and {{name}} gets an e-mail.',
    },
    moreWished: {
      one: 'This seller has {{count}} more game from your wishlist',
      other: 'This seller has {{count}} more games from your wishlist',
    },
  },

  conversationPage: {
    title: 'Messages with {{name}}',
    signIn: 'Sign in to read your messages',
    missing: 'This conversation does not exist, or belongs to another account',
    showAll: 'Show your offers',
    you: 'You',
    message: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    sending: 'Sending…',
    notSent: 'Not sent yet. It goes out by itself once there is a connection',
    notSentBecause: 'Not sent. {{reason}}',
    tooLong: 'Too long: {{length}} of {{max}} characters',
    earlier: 'Earlier messages',
    earlierFailed: 'Could not load earlier messages. Try again',
    neverPrepay: 'Never pay in advance. Money changes hands when the game does.',
    gamesToKeep: 'Games in the deal',
    wasItAScam: 'Did someone try to cheat you?',
    sendTheRest: 'Send the rest again',
    removeWishes: { one: 'Take this game off your wishlist', other: 'Take {{count}} games off your wishlist' },
    markSold: 'Mark sold',
    gotIt: 'I have got it',
    agree: 'Agree to meet',
    giveUp: 'Call the deal off',
    dispute: 'It did not happen',
    step: { meet: 'Propose a meeting', address: 'Give your address', ship: 'Mark sent' },
    change: {
      meeting: 'Propose another time or place',
      address: 'Change your address',
      shipment: 'Change the carrier or number',
    },
    confirmQuestion: 'Has the handover happened?',
    sellsAds: { one: 'Your ad is marked sold, for good.', other: 'Your {{count}} ads are marked sold, for good.' },
    completesNow: 'The deal is then complete.',
    asksOther: '{{name}} is asked to confirm. Without an objection, the deal counts after {{days}} days.',
    disputeQuestion: 'The handover did not happen?',
    disputeEffect:
      'The deal ends and does not count. Any ads of yours in it are free again, and {{name}} gets an e-mail.',
    parcelToYou: 'Parcel to you',
    yourParcel: 'Your parcel',
    track: 'Track',
    meetingNote: 'Choose a public place. {{name}} agrees or proposes another, and you both get a reminder.',
    propose: 'Propose',
    day: 'Day',
    time: 'Time',
    place: 'Place',
    addressNote:
      'Only {{name}} sees it. It is erased if the deal is called off, and {{days}} days after it is complete.',
    sendAddress: 'Send address',
    address: { name: 'Full name', street: 'Street and number', postcode: 'Postcode', town: 'Town', country: 'Country' },
    remember: 'Remember it',
    rememberHint: 'On this device, until you sign out',
    shipmentNote: '{{name}} gets an e-mail, and can track the parcel by its number.',
    carrier: 'Carrier',
    otherCarrier: 'Another',
    trackingNumber: 'Tracking number (optional)',
    addPhoto: 'Send a photo',
    photoFailed: 'The photo could not be uploaded. Check your connection and try again',
  },

  gamePage: {
    missing: 'There is no game at this address',
    sellYours: 'Sell yours',
    allPlatforms: 'All platforms',
    showAllPlatforms: 'Show all platforms',
    nearestFirst: 'Nearest first',
    newestFirst: 'Newest first',
    nobodySells: 'Nobody is selling it right now',
    nobodySellsOn: 'Nobody is selling it on {{platform}} right now',
    priceGuide: 'Price guide',
    priceGuideNote:
      'Middle prices, without delivery. A sold price needs three deals between different people in the last year.',
  },

  legalPage: { version: 'Version {{version}}', cannotOpen: 'No app can open {{url}}' },

  memberPage: {
    missing: 'There is no member at this address',
    private: 'Only you can see this page until your first ad, offer or message.',
    ratings: 'Ratings',
    ratingsOf: 'Ratings of {{name}}',
    allRatings: 'Show all ratings',
    completed: 'Deal completed',
    calledOff: 'Deal called off',
    notCompleted: 'Deal not completed',
    blocked: 'You have blocked {{name}}, so their ads are not shown',
    sellsNothing: '{{name}} has nothing on sale right now',
    youSellNothing: 'You have nothing on sale right now',
    chooseSeveral: 'Choose several',
  },

  myAdsPage: {
    signIn: 'Sign in to see your ads',
    tab: { active: 'Active', paused: 'Paused', sold: 'Sold' },
    empty: {
      active: 'You have nothing for sale right now',
      paused: 'Paused and expired ads wait here, out of buyers’ sight',
      sold: 'Games that you mark as sold are kept here',
    },
    lifetime: 'An ad is paused after {{days}} days.',
    renewAll: 'Renew all',
    renewed: 'Renewed for {{days}} days',
    drafts: 'Drafts on this device',
    draft: 'Draft',
    alreadyPublished: 'Already published',
    unsaved: 'Unsaved changes',
    discardOne: 'Discard draft of {{title}}',
    discardSeveral: 'Discard draft of {{title}} and {{more}} more',
    discardQuestion: 'Discard this draft?',
    shelfLost: 'What you entered for these {{count}} games will be lost. Published ads stay.',
    changesLost: 'Changes made in the draft will be lost. The published ad stays as it is.',
    draftLost: 'What you entered for it will be lost.',
  },

  offersPage: {
    signIn: 'Sign in to see your offers',
    youWrote: 'You: {{text}}',
    onOneAd: 'Offers on one ad',
    noneOnAd: 'There are no offers on this ad',
    showAll: 'Show all',
    noneReceived: 'Offers and questions about your ads arrive here',
    noneSent: 'You have not made an offer or asked a question yet',
    box: { received: 'Received', sent: 'Sent' },
    none: 'Your offers and messages show here',
    new: 'New',
    notSent: 'Not sent: {{text}}',
  },

  swapsPage: {
    signIn: 'Sign in to see your exchange matches',
    empty: 'A match shows here when a player has a game that you want and wants one that you would exchange',
    match: '{{name}}, {{km}} km away, has the game you want and wants yours',
    closeMatch: '{{name}}, close by, has the game you want and wants yours',
    get: 'You get',
    give: 'You give',
    youPay: 'Suggested top-up: you pay {{amount, money}}',
    youGet: 'Suggested top-up: you get {{amount, money}}',
    more: { one: '{{count}} more match', other: '{{count}} more matches' },
    pair: '{{theirs}} for your {{mine}}',
  },

  wishlistPage: {
    signIn: 'Sign in to hear when a game you want is listed',
    signInToSee: 'Sign in to see your wishlist',
    tab: { games: 'Games', alerts: 'Recent alerts' },
    add: 'Add',
    addGame: 'Add a game',
    empty: 'We can e-mail you as soon as someone lists a game that you want',
    whoSeesIt:
      'Your wishlist is private, except that an exchange match shows the other player the one game of theirs that you want.',
    mailOff: 'E-mail alerts are off, so no mail will come when these games are listed.',
    turnMailOn: 'Turn on e-mail alerts',
    alerts: 'Alerts',
    alertsFor: 'Alerts for {{name}}',
    edit: 'Edit {{name}}',
    remove: 'Remove {{name}}',
    removed: 'Removed {{title}}',
    highestPrice: 'Highest price (optional)',
    distanceFrom: 'Distance from {{town}}',
    anyDistance: 'Any distance',
    codInReach: 'An ad with cash on delivery is always in reach',
    placeHint: 'Distances count from here. It goes into your profile',
    notWished: 'This game is not on your wishlist',
    nobodySells: 'Nobody is selling it on these terms right now',
    changeTerms: 'Change the terms',
    noAlerts: 'When a game on your wishlist is listed, its ad shows up here',
    noLongerOnSale: '{{title}} is no longer on sale',
    alert: {
      sent: 'E-mailed',
      failed: 'The e-mail could not be sent',
      skipped: 'Not e-mailed',
      consent: 'Not e-mailed: alerts were off',
      digest: 'Kept for the morning digest',
    },
  },

  wizardPage: {
    signIn: 'Sign in to sell a game',
    editAd: 'Edit ad',
    stepName: 'Step {{number}}: {{name}}',
    stepOf: 'Step {{number}} of {{total}}',
    step: {
      game: { name: 'Game', question: 'Which game are you selling?' },
      condition: { name: 'Condition', question: 'What condition is it in?' },
      price: { name: 'Price', question: 'What do you want for it?' },
      exchange: { name: 'Exchange', question: 'Would you exchange it?' },
      handover: { name: 'Handover', question: 'How will you hand it over?' },
      photos: { name: 'Photos', question: 'Show your copy' },
      preview: { name: 'Preview', question: 'This is what buyers will see' },
    },
    priceKind: 'Kind of price',
    priceModeHint: {
      fixed: 'Buyers take it at your price',
      offers: 'Buyers propose a price, and you choose',
      swap: 'No price. You want another game for it',
    },
    askingPrice: 'Asking price (optional)',
    minOffer: 'Minimum offer (optional)',
    minOfferHint: 'Buyers see it, and cannot offer less',
    pricesOn: 'On {{platform}}',
    useUsualPrice: 'Use the usual price, {{price, money}}',
    photosLeftOut: 'Photos that cannot be used are left out of the ad.',
    publish: 'Publish',
    saveChanges: 'Save changes',
    saved: 'Changes saved',
    changeBack: 'Change this back, or call the deal off in Offers first',
    savingDeclines: {
      one: 'Saving another game, platform, condition or edition will decline {{count}} pending offer.',
      other: 'Saving another game, platform, condition or edition will decline {{count}} pending offers.',
    },
    declineQuestion: { one: 'Decline {{count}} pending offer?', other: 'Decline {{count}} pending offers?' },
    declineEffect:
      'You changed the game, platform, condition or edition. Saving ends the offers for or with the old one, and tells each player.',
    saveAndDecline: 'Save and decline',
    onlySeller: 'Only its seller can edit an ad',
    published: 'This draft is already published',
    publishedAndPaused: 'This draft is already published, and its ad is paused',
    publishedAndClosed: {
      sold: 'This draft was already published. Its ad is sold, so it cannot be edited',
      hidden: 'This draft was already published. Its ad is hidden, so it cannot be edited',
      deleted: 'This draft was already published. Its ad is deleted, so it cannot be edited',
    },
    changedSince: 'This ad has changed since you began to edit it',
    differs: 'This ad differs from your draft',
    viewAd: 'View ad',
    discardDraft: 'Discard draft',
    keptFromAd: 'Kept from the ad: {{parts}}.',
    carriedOver: 'Carried over from your draft: {{parts}}.',
    staysUntilSaved: 'The ad stays as it is until you save.',
    asIn: { ad: 'As on the ad', draft: 'As in your draft' },
    none: 'None',
    part: {
      game: 'Game',
      edition: 'Edition',
      condition: 'Condition',
      price: 'Price',
      exchange: 'Exchange',
      handover: 'Handover',
      place: 'Place',
      description: 'Description',
      photos: 'Photos',
    },
    youAdd: 'You add {{amount}}',
    buyerAdds: 'The buyer adds {{amount}}',
    atLeast: 'At least {{amount}}',
  },

  sellSeveralPage: {
    signIn: 'Sign in to sell your games',
    pickHint: 'Pick your games one after another',
    added: 'Added {{game}}',
    removed: 'Removed {{title}}',
    next: 'Next ({{count}})',
    whichPlatform: 'Which platform is it for?',
    full: 'A list holds {{max}} games. Publish these, then start another',
    empty: 'There are no games on this list',
    rowsHeading: { one: 'Condition and price of {{count}} game', other: 'Condition and price of {{count}} games' },
    allConditions: 'Set all conditions',
    conditionIs: 'Condition: {{condition}}',
    noCondition: 'Condition: not chosen',
    addMore: 'Add more',
    yourCopy: 'Your copy',
    noPlatform: 'No platform yet',
    uploading: 'Uploading…',
    unusablePhoto: 'A photo cannot be used',
    needsPhoto: 'Needs a photo',
    photos: { one: '{{count}} photo', other: '{{count}} photos' },
    photosOf: 'Photos of {{title}}',
    remove: 'Remove {{title}}',
    priceOf: 'Price of {{title}}',
    usePrice: 'Use {{price, money}}',
    noPrices: 'No prices for this game yet',
    noGuide: 'The price guide is not available',
    alreadyPublished: 'This game is already published. Publishing again saves your changes to its ad.',
    setAside: 'A game was already published, and its ad has changed since. Its draft is in My ads',
    handoverQuestion: 'How will you hand them over?',
    exchangeQuestion: 'Would you exchange them?',
    publish: { one: 'Publish {{count}} game', other: 'Publish {{count}} games' },
    publishing: 'Publishing',
  },

  moderationPage: {
    onlyModerators: 'This page is for moderators',
    summary: 'Summary',
    figure: {
      members: 'Members',
      activeAds: 'Ads',
      deals: 'Deals',
      openReports: 'Open reports',
      failingMail: 'Failing mail',
    },
    tab: { reports: 'Reports', games: 'Games', log: 'Log' },
    statusLabel: 'Status',
    status: { open: 'Open', actioned: 'Acted on', dismissed: 'Dismissed' },
    empty: {
      open: 'No report is waiting',
      actioned: 'No report has been acted on',
      dismissed: 'No report has been dismissed',
    },
    checkAgain: 'Check again',
    reportCount: { one: '{{count, number}} report', other: '{{count, number}} reports' },
    kind: { ad: 'Ad by {{name}}', member: 'Member', conversation: 'Conversation', rating: 'Rating' },
    messagesFrom: 'Messages from {{name}}',
    anAdBy: 'An ad by {{name}}',
    missing: 'There is no report at this address',
    openQueue: 'Open the queue',
    memberSuspended: 'Member suspended',
    accountDeleted: 'Account deleted',
    otherCases: { one: '{{count, number}} other case', other: '{{count, number}} other cases' },
    asReported: 'As reported',
    asReportedVersion: 'As reported, version {{number}}',
    version: 'Version {{number}}',
    adOfConversation: 'The ad that they wrote about',
    erased: 'The copy has been erased, as it is some time after a decision.',
    nothingWritten: 'Nothing had been written.',
    reporter: 'The reporter',
    reportedPhoto: 'The reported photo',
    history: 'Member and history',
    joined: 'Joined {{date}}',
    activeAds: { one: '{{count, number}} active ad', other: '{{count, number}} active ads' },
    alsoReported: {
      one: 'Also reported in {{count, number}} other case',
      other: 'Also reported in {{count, number}} other cases',
    },
    notOtherwiseReported: 'Not reported for anything else',
    someOf: '{{shown}} of {{total, number}}',
    source: { member: 'A member', visitor: 'A visitor', automatic: 'Automatic check', edit: 'The seller' },
    moreReports: 'Show more reports',
    reason: 'Reason',
    reasonHint: 'Name nobody who made a report',
    remark: 'Note for the log (optional)',
    usualReasons: 'Usual reasons',
    groundsSent: 'Sent in the member’s language: {{words}}',
    groundName: {
      fakeAd: 'Scam',
      wrongGame: 'Wrong game',
      offensiveAd: 'Offensive',
      cheating: 'Scam',
      abuse: 'Abuse',
      spam: 'Spam',
      notAGame: 'Not a game',
      offensiveTitle: 'Offensive',
      personalData: 'Personal data',
      offensiveRating: 'Offensive',
      illegalGame: 'Not allowed by law',
    },
    ruling: {
      hide: {
        title: 'Hide this ad?',
        label: 'Hide ad',
        confirmLabel: 'Hide and send',
        consequence:
          'Its open offers end. {{name}} is mailed your reason and how to object. Everyone with an open report on it is mailed the decision.',
        done: 'Ad hidden',
      },
      suspend: {
        title: 'Suspend {{name}}?',
        label: 'Suspend',
        confirmLabel: 'Suspend and send',
        consequence:
          'Their ads and ratings are taken down and their deals end, in every account that their address has. Whoever has lately dealt with them is warned not to pay. {{name}} is mailed your reason and how to object. Every open report about them is closed, and its reporters are mailed the decision.',
        done: '{{name}} is suspended',
      },
      uphold: {
        title: 'Uphold this report?',
        label: 'Uphold',
        confirmLabel: 'Uphold and send',
        consequence:
          'The ad is already down, so your reason only goes into the member’s history. Everyone who reported it is mailed the decision.',
        done: 'Report upheld',
      },
      dismiss: {
        title: 'Dismiss this report?',
        label: 'Dismiss',
        confirmLabel: 'Dismiss and send',
        consequence: 'Everyone who reported it is mailed the decision. {{name}} is not told. This is final.',
        done: 'Report dismissed',
      },
      restore: {
        title: 'Restore this ad?',
        label: 'Restore ad',
        confirmLabel: 'Restore and send',
        consequence: 'It comes back with its photos, and {{name}} is told by mail. Offers that ended stay ended.',
        done: 'Ad restored',
      },
      reinstate: {
        title: 'Reinstate {{name}}?',
        label: 'Reinstate',
        confirmLabel: 'Reinstate and send',
        consequence:
          '{{name}} can trade again and is told by mail. The ads that the suspension took down come back. Deals that ended stay ended.',
        done: '{{name}} is reinstated',
      },
      reject: {
        title: 'Reject “{{name}}”?',
        label: 'Reject',
        confirmLabel: 'Reject title',
        consequence:
          'Its ads are hidden, and their sellers are mailed your reason and how to object. Whoever only wanted it loses that wish, and is mailed your reason. Restoring one of its ads brings the title back into the queue.',
        done: 'Title rejected',
      },
      hideRating: {
        title: 'Remove this rating?',
        label: 'Remove rating',
        confirmLabel: 'Remove and send',
        consequence:
          'It no longer shows or counts. {{name}} is mailed your reason and how to object. Everyone who reported it is mailed the decision.',
        done: 'Rating removed',
      },
      restoreRating: {
        title: 'Restore this rating?',
        label: 'Restore rating',
        confirmLabel: 'Restore and send',
        consequence: 'It shows and counts again, and {{name}} is told by mail.',
        done: 'Rating restored',
      },
      bar: {
        title: 'Bar “{{name}}”?',
        label: 'Bar a game',
        confirmLabel: 'Bar and send',
        consequence:
          'Nobody can list or offer it any more, and whoever tries reads your reason. Its ads are hidden, and their sellers are mailed your reason and how to object. The log can lift the bar.',
        done: 'Game barred',
      },
      unbar: {
        title: 'Lift the bar on “{{name}}”?',
        label: 'Lift bar',
        confirmLabel: 'Lift the bar',
        consequence: 'It can be listed again. Its hidden ads stay hidden until you restore them.',
        done: 'Bar lifted',
      },
      removePicture: {
        title: 'Remove this picture of {{name}}?',
        label: 'Remove',
        confirmLabel: 'Remove for good',
        consequence: 'It is erased from this server, and no import brings it back. Nobody is told.',
        done: 'The picture is removed',
      },
    },
    rejectRequestEffect: 'The requests for it are dropped. Nobody is mailed, and your reason is logged. This is final.',
    emptyLog: 'What moderators do is listed here',
    by: 'By {{name}}',
    byOperator: 'By the operator',
    did: {
      hide: 'Hid an ad',
      restore: 'Restored an ad',
      dismiss: 'Dismissed a report',
      suspend: 'Suspended a member',
      reinstate: 'Reinstated a member',
      confirmGame: 'Confirmed a game',
      mergeGame: 'Merged a game',
      splitGame: 'Split a game',
      removePicture: 'Removed a picture',
      rejectGame: 'Rejected a game',
      addModerator: 'Added a moderator',
      removeModerator: 'Removed a moderator',
      barGame: 'Barred a game',
      unbarGame: 'Lifted a bar',
      hideRating: 'Removed a rating',
      restoreRating: 'Restored a rating',
    },
    noTitles: 'No title is waiting',
    noPlatform: 'No platform named',
    members: { one: '{{count, number}} member', other: '{{count, number}} members' },
    provisional: { one: 'Provisional, with {{count, number}} ad', other: 'Provisional, with {{count, number}} ads' },
    requested: 'Requested',
    choice: { confirm: 'Confirm', merge: 'Merge', reject: 'Reject' },
    choiceFor: { confirm: 'Confirm {{title}}', merge: 'Merge {{title}}', reject: 'Reject {{title}}' },
    confirmGame: 'Confirm this game',
    year: 'Year of release (optional)',
    confirmEffect:
      'It joins the catalogue under this title and platform, which its ads and wishlists take too. If the catalogue has the title on other platforms, that game gains this one: give another year for a namesake. Members who asked for it are told by mail.',
    addToCatalogue: 'Add to the catalogue',
    addedToCatalogue: 'Added to the catalogue',
    mergeInto: 'Merge “{{title}}” into',
    targetProvisional: 'This title is provisional itself. Choose a game from the catalogue.',
    mergeEffect:
      '{{title}} becomes this game, and its ads, offers and wishlists follow. Members who asked for it are told by mail. This cannot be undone.',
    chooseAnother: 'Choose another',
    mergeForGood: 'Merge for good',
    merged: 'Merged',
    ratingBy: 'A rating by {{name}}',
    edited: 'The ad was edited',
    furtherNote: 'Further note',
    asEditedVersion: 'After an edit, version {{number}}',
    openAd: 'Open the ad',
    adFor: 'Ad {{number}} for {{title}}',
    lacksPlatform: 'The catalogue does not have it on {{platform}}',
    addPlatform: 'Add {{platform}} for good',
    moveToPlatform: 'Move its ads to {{platform}}',
    correctGame: 'Correct a game',
    picturesNotLoaded: 'Load its pictures again',
    removeNumber: 'Remove picture {{number}}: {{name}}',
    picture: { cover: 'Cover', screenshot: 'Screenshot' },
    split: {
      label: 'Split in two',
      effect:
        'If “{{title}}” is really two games, choose the platforms of one. They get an entry of their own, with their ads, offers and wishes. A wish for any platform stays with this entry. Nobody is told.',
      platforms: 'Platforms of the other game',
      confirm: 'Split',
      done: 'The game is now two entries',
    },
  },

  refusal: {
    server: 'Something went wrong on the server. Try again',
    noRoute: 'There is no such route',
    unreadable: 'This request cannot be read. Check its address, and that its body is valid JSON',
    notJson: 'Send the body as application/json',
    notAnObject: 'Send a JSON object',
    bodyTooLarge: 'This request is too large',
    nullCharacter: 'Text cannot hold the character U+0000',
    clientGone: 'The client has gone',
    tooManyAtOnce: 'Too many requests at once',
    tooManyRequests: {
      one: 'Too many requests. Try again in {{count}} minute',
      other: 'Too many requests. Try again in {{count}} minutes',
    },
    diskFull: 'The server’s disk is full, so this change was not saved',
    diskFailed: 'The server cannot write to its disk, which may be full, so this change was not saved',
    databaseBusy: 'The database is busy. Try again in a moment',
    databaseAway: 'The database does not answer. Try again in a moment',
    unhealthy: 'The database does not answer',
    photosAway: 'Photos are unavailable. Try again in a moment',
    notFound: {
      ad: 'This ad does not exist, or is no longer available',
      conversation: 'This conversation does not exist, or is no longer available',
      game: 'This game does not exist, or is no longer available',
      link: 'This link does not exist, or is no longer available',
      member: 'This member does not exist, or is no longer available',
      offer: 'This offer does not exist, or is no longer available',
      photo: 'This photo does not exist, or is no longer available',
      place: 'This place does not exist, or is no longer available',
      report: 'This report does not exist, or is no longer available',
      request: 'This request does not exist, or is no longer available',
      sitemap: 'This part of the sitemap does not exist, or is no longer available',
      wish: 'This wishlist item does not exist, or is no longer available',
      rating: 'This rating does not exist, or is no longer available',
      picture: 'There is no such picture',
    },
    signIn: 'Sign in to continue',
    onlyModerators: 'Only moderators can do this',
    suspended: 'Your account is suspended. Account says why, and how to object',
    signInLimit: {
      requests: 'Too many codes were sent to this address. Open the link in our newest e-mail, or try again in an hour',
      wrongCodes: 'Too many wrong codes. Open the link in our newest e-mail, or try again in an hour',
    },
    wrongCode: 'This code is wrong or has expired',
    usedLink: 'This link has been used or has expired. Ask for a new code',
    termsChanged: 'The terms have just changed. Read them, then sign in again',
    nameWithLink: 'Choose a name without a web or e-mail address',
    namePoses: 'Choose a name that cannot be taken for the marketplace or its staff',
    needsName: 'Add a display name to your profile first',
    needsPlace: 'Add a postcode or town to your profile first',
    countryAlone: 'Give a postcode or a town with the country',
    placeId: 'Give the id of a place',
    unlistedPlace: 'Choose a place from the list',
    severalCountries: '“{{typed}}” is in several countries. Give the country too',
    severalTowns: 'Several towns are called “{{typed}}”. Give the postcode, or choose one from the list',
    postcodeElsewhere: '{{postcode}} is in {{town}}, not in {{typed}}. Give one of the two',
    wrongPlatform: 'Choose a platform that this game came out on',
    platformAlone: 'Give the game of this platform',
    titleRejected: 'A moderator has turned this title down',
    tooManyTitles: 'You have {{count, number}} titles waiting for the catalogue. Add more once some of them are in',
    idempotencyKey: 'Give an idempotency key',
    notYourAd: 'Only its seller can change an ad',
    tooManyCopies: 'You can have {{max}} active ads for one game. Pause or delete one first',
    repeatsHiddenAd: 'This repeats an ad that the marketplace took down, so it cannot be published',
    adIs: {
      active: 'This ad is already active',
      paused: 'This ad is already paused',
      sold: 'This ad is already sold',
      deleted: 'This ad is already deleted',
      hidden: 'This ad was taken down by the marketplace',
    },
    dealCalledOff: 'That deal has been called off. Check the ad, then mark it sold again',
    dealJustMade: 'An offer on this ad has just been accepted. Say whether the game went to that buyer',
    otherAdGone: 'The other ad of this exchange is no longer available, so it cannot be completed',
    photoField: 'Send one file in the multipart field “photo”',
    photoFormat: 'This file is not a photo that we can use. Choose a JPEG or PNG',
    photoDamaged: 'This photo is damaged. Choose another JPEG or PNG',
    photoPixels: 'A photo can have {{max}} megapixels at most',
    pngTooWide: 'A PNG can be {{max, number}} pixels wide at most. Save it as a JPEG',
    progressivePixels:
      'An interlaced or progressive photo like this can have {{megapixels}} megapixels at most. Save it smaller, or as a plain JPEG',
    tooManyUploads: 'Upload {{max}} photos at a time at most',
    uploadsBusy: 'Many photos are being uploaded. Try again in a moment',
    tooManyStoredPhotos: 'You can store {{max, number}} photos. Delete some old ads first',
    tooManyLoosePhotos: 'You have {{max}} photos that are in no ad. Publish some drafts first',
    photoGone: 'Photo {{number}} is no longer available. Remove it and add it again',
    offerOnOwnAd: 'You cannot make an offer on your own ad',
    takesNoOffers: {
      paused: 'This ad is paused, so it takes no offers',
      sold: 'This ad is sold, so it takes no offers',
      hidden: 'This ad is no longer available, so it takes no offers',
      deleted: 'This ad is deleted, so it takes no offers',
    },
    noOffersNow: 'This ad takes no offers at the moment',
    tooManyOffers: 'You have made {{count}} offers on this ad in a day. Try again tomorrow',
    alreadyOffered: 'You already have a pending offer on this ad',
    alreadyDealt: 'You already have a deal on this ad',
    adJustChanged: 'The seller has just changed this ad. Check its terms, then send again',
    cannotBeOffered: {
      sold: 'Your ad is sold, so it cannot be offered',
      hidden: 'Your ad is hidden, so it cannot be offered',
      deleted: 'Your ad is deleted, so it cannot be offered',
    },
    offeredAdReserved: 'Your ad is reserved for another deal',
    offeredAdChanged: 'Your ad has another game, platform, condition or edition now. Choose it again',
    offerIsNow: {
      pending: 'This offer is now pending',
      accepted: 'This offer is now accepted',
      declined: 'This offer is now declined',
      countered: 'This offer is now countered',
      withdrawn: 'This offer is now withdrawn',
      expired: 'This offer is now expired',
    },
    sendFrom: 'To do it all the same, send {"from": "{{status}}"}',
    offerClosed: 'This offer is no longer open',
    offerOlderThanAd: 'This offer was made before the ad’s game, platform, condition or edition changed',
    offerOlderThanOfferedAd: 'This offer was made before the offered ad’s game, platform, condition or edition changed',
    alreadyRated: 'You have already rated this deal',
    noDealToRate: 'Only an offer that was accepted can be rated',
    ratingTimeOver: 'A deal can be rated for {{days}} days, and they are over',
    askOwnAd: 'You cannot ask about your own ad',
    takesNoQuestions: {
      paused: 'This ad is paused, so it takes no questions',
      sold: 'This ad is sold, so it takes no questions',
      hidden: 'This ad is no longer available, so it takes no questions',
      deleted: 'This ad is deleted, so it takes no questions',
    },
    noQuestionsNow: 'This ad takes no questions at the moment',
    tooManyQuestions: 'You have asked about {{count}} ads in an hour. Try again later',
    tooManyMessages: 'You have sent too many messages in an hour. Try again later',
    memberDeleted: 'This member has deleted their account',
    memberSuspended: 'This member is suspended',
    youAreSuspended: 'Your account is suspended',
    conversationClosed: 'This conversation is closed',
    youBlocked: 'You have blocked this member',
    blockSelf: 'You cannot block yourself',
    tooManyBlocks: 'You can block {{max, number}} members at most. Unblock one in Account first',
    alreadyWished: 'This game is already on your wishlist',
    wishlistFull: 'A wishlist holds {{max}} games at most. Remove one first',
    reportOwnAd: 'You cannot report your own ad',
    reportSelf: 'You cannot report yourself',
    signInToReport: 'Sign in to report a conversation',
    reporterEmail: 'Enter your e-mail address, so that we can tell you the decision',
    reportAboutYou: 'This report is for another moderator',
    decideOwnAd: 'Your own ad is for another moderator to decide on',
    suspendSelf: 'You cannot suspend yourself',
    suspendModerator: 'A moderator cannot be suspended. Ask the operator to take the role away first',
    reportWithoutAd: 'This report names no ad of that member. Suspend them, or dismiss it',
    alreadyDecided: {
      hide: 'This report has already been decided: its ad was hidden',
      suspend: 'This report has already been decided: its member was suspended',
      dismiss: 'This report has already been decided: it was dismissed',
    },
    titleSettled: 'This title has already been dealt with',
    titleKnown: 'The catalogue has this title. Merge into it, or give another year for a namesake',
    targetProvisional: 'This game is provisional too. Confirm it first',
    sameAddress: 'This is the address that you have now',
    addressTaken: 'This address already has an account. Delete that one first, or choose another address',
    addressSuspended: 'This address belongs to a suspended account',
    unconfirmedAddress: 'A new contact address has to be confirmed with a code',
    memberJustDeleted: {
      one: 'This member has deleted their account. You can read and report their messages for {{count}} more day',
      other: 'This member has deleted their account. You can read and report their messages for {{count}} more days',
    },
    memberForgotten: 'This account is deleted, and nothing is left by which a suspension could meet its owner',
    laterDeal: 'You have a later deal with this member. Rate that one',
    ratingWithContact: 'A rating is public, so leave out addresses, phone numbers and links',
    decideOwnRating: 'A rating by you or about you is for another moderator to decide on',
    restoreBarred: 'This ad’s game is barred. Lift the bar first',
    barProvisional: 'This title is provisional. Reject it instead',
    pushHost: 'This is not the address of a browser’s push service',
    noFcm: 'This marketplace sends no push to phones',
    extraAdGone: 'One of the further ads is no longer on sale from this seller',
    extraAlreadyOffered: 'One of the further ads is in another open offer of yours',
    dealIsComplete: 'This deal is complete',
    nothingToDispute: 'The other side has not said that the handover happened',
    dealIsBy: { in_person: 'This deal is handed over in person', cod: 'This deal goes by post' },
    alreadyHandedOver: 'One of you has already confirmed the handover',
    getsNoParcel: 'You get no parcel in this deal',
    sendsNoParcel: 'You send no parcel in this deal',
    noAddressYet: 'The other side has not given an address yet',
    alreadySent: 'The parcel has already been sent',
    picturesBusy: 'Many pictures are being fetched. Try again in a moment',
  },

  answer: {
    codeOnItsWay: 'A code is on its way',
    requestSent: 'Request sent',
    thanksForReport: 'Thank you. A moderator will look at it, and we will e-mail you the decision',
    alreadyReported: 'You have already reported this. We will e-mail you the decision',
    finding: {
      link: 'The ad holds a link.',
      phoneNumber: 'The ad holds a phone number.',
      linkAndPhoneNumber: 'The ad holds a link and a phone number.',
    },
    moderator: 'Moderator {{id}}',
    adHidden: 'The ad is hidden',
    adAlreadyHidden: 'The ad was already hidden',
    adWaitsForSeller: 'The ad comes back once its seller is reinstated',
    adRestored: 'The ad is restored',
    adNotHidden: 'The ad is not hidden',
    memberSuspended: 'The member is suspended',
    memberAlreadySuspended: 'The member was already suspended',
    memberReinstated: 'The member is reinstated',
    memberNotSuspended: 'The member is not suspended',
    gameConfirmed: 'The game is in the catalogue',
    gamesMerged: 'The games are merged',
    titleRejected: 'The title is rejected',
    bannerFor: 'Advertisement for {{host}}',
    sampleBanner: 'Sample banner: your own picture and link go here',
    aboutExport:
      'What {{site}} stores about you. Money is in euros, and times are in UTC. Left out are sign-in secrets, notes of mail that is yet to be sent, open reports about you, the copies kept with reports, and whatever would tell who reported or blocked you or which moderator decided.',
    noteAdded: 'Thank you. Your note has been added to your report',
    member: 'Member {{id}}',
    nothingToDo: 'That has been done already',
    ratingRemoved: 'The rating is removed',
    ratingRestored: 'The rating is restored',
    gameBarred: 'The game is barred',
    gameUnbarred: 'The game can be listed again',
    platformAdded: '{{title}} was in the catalogue, and is now on {{platform}} too',
    pictureRemoved: 'The picture is removed',
    gameSplit: 'The game is now two entries',
  },

  mail: {
    aGame: 'a game',
    andMore: '- and {{count, number}} more',
    imprintAddress: 'the address in the imprint, {{link}}',
    signIn: {
      subject: '{{code}} is your {{site}} code',
      text: `Enter {{code}} to sign in. The code works once, for ten minutes.

Or open this link within an hour:
{{link}}

By signing in you accept the terms: {{terms}}

If you did not ask for it, ignore this message.`,
    },
    offer: {
      first: {
        pending: 'New offer for {{title}}',
        accepted: 'Your offer for {{title}} was accepted',
        declined: 'Your offer for {{title}} was declined',
        withdrawn: 'Your offer for {{title}} was withdrawn',
        theirsWithdrawn: 'The offer for {{title}} was withdrawn',
      },
      counter: {
        pending: 'New counter-offer for {{title}}',
        accepted: 'Your counter-offer for {{title}} was accepted',
        declined: 'Your counter-offer for {{title}} was declined',
        withdrawn: 'Your counter-offer for {{title}} was withdrawn',
        theirsWithdrawn: 'The counter-offer for {{title}} was withdrawn',
      },
      completed: 'Your deal for {{title}} is complete',
      calledOff: 'The deal for {{title}} was called off',
      twoAds: {
        pending: 'This exchanges one ad for another. Accepting it reserves both.',
        accepted: 'Both ads are now reserved. After the handover, each of you marks their own sold.',
        yoursFreed: 'Your ad is no longer reserved.',
        bothFreed: 'Neither ad is reserved for it any more.',
      },
      rate: 'Tell other players how it went with {{name}}',
      arrangeWith: {
        buyer: 'Get the buyer’s e-mail address and arrange the handover',
        seller: 'Get the seller’s e-mail address and arrange the handover',
      },
      see: 'See the offer',
      handover: 'News of your deal for {{title}}',
      confirmOrObject:
        'Confirm it, or say that it did not happen. Without an answer, the deal counts as complete in {{days}} days',
    },
    message: {
      subject: { one: 'New message about {{title}}', other: 'New messages about {{count, number}} ads' },
      from: 'From: {{name}}',
      link: 'Game: {{title}}\nRead and answer:\n{{link}}',
      more: 'And {{count, number}} more:\n{{link}}',
      push: '{{name}} has written to you',
    },
    alert: {
      subject: '{{title}} is for sale: {{price}}',
      aWishedGame: 'A game that you want',
      opening: 'A game on your wishlist is for sale.',
      digest: {
        subject: {
          one: '{{count}} more ad for games on your wishlist',
          other: '{{count}} more ads for games on your wishlist',
        },
        opening: 'These came after the {{max}} alerts that we send in a day.',
      },
      cutDigest: {
        subject: 'Over {{count}} more ads for games on your wishlist',
        opening: 'These came after the {{max}} alerts that we send in a day. The rest are on your wishlist.',
      },
      see: 'See the ad',
      wishlist: 'Your wishlist',
      stop: 'Stop these e-mails',
    },
    unsubscribe: {
      question: {
        heading: 'Stop wishlist alerts?',
        text: 'Your wishlist stays, and so do e-mails about your offers.',
      },
      broken: {
        heading: 'This link does not work',
        text: 'It is incomplete, or its account was deleted. Alerts can also be turned off in the app.',
      },
      done: { heading: 'Wishlist alerts are off', text: 'You can turn them on again at any time.' },
      stop: 'Stop the e-mails',
      toWishlist: 'Open your wishlist',
    },
    expiry: {
      subject: 'Your ad for {{title}} has expired',
      line: '- {{title}} ({{platform}})',
      reservedLine: '- {{title}} ({{platform}}), reserved: mark it sold once you have handed it over',
      text: `An ad is paused after {{days}} days, and buyers no longer find it. Its offers and any deal stay as they are.

{{ads}}

Still for sale? Choose “Renew all” for another {{days}} days:
{{link}}`,
    },
    noRoom: {
      subject: 'Some of your ads are paused',
      text: `You can have {{max}} active ads for one game. A moderator has restored an ad or merged two games, which gave you more for {{title}}, so the others are paused.

You can resume them once there is room:
{{link}}`,
    },
    request: {
      subject: {
        one: 'A game you asked for is in the catalogue',
        other: 'Games you asked for are in the catalogue',
      },
      alreadyListed: 'What you have already listed now shows under the catalogue’s title. You need not list it again.',
      sell: 'Sell a game:\n{{link}}',
    },
    report: {
      received: 'We have received your report',
      thanks: 'Thank you for your report. A moderator will look at it, and we will e-mail you the decision.',
      staysSecret: 'The member is not told who reported them.',
      decided: 'The decision on your report',
      outcome: {
        hide: 'Thank you for your report. A moderator has acted on it: the ad is no longer on the marketplace.',
        suspend:
          'Thank you for your report. A moderator has acted on it: the member has been suspended, and their ads taken down.',
        dismiss: 'Thank you for your report. A moderator has looked at it and has taken no action.',
        hideRating: 'Thank you for your report. A moderator has acted on it: the rating has been removed.',
      },
      objection: 'If you disagree, write to {{contact}} and name report {{id}}.',
      about: {
        ad: 'Reported: ad {{id}}, on {{date}}',
        member: 'Reported: member {{id}}, on {{date}}',
        conversation: 'Reported: conversation {{id}}, on {{date}}',
        rating: 'Reported: rating {{id}}, on {{date}}',
      },
      game: 'Game: {{title}}',
      member: 'Member: {{name}}',
      forVisitors:
        'This address was typed into a report on {{site}}. If that was not you, ignore this message. We write to one address about {{max}} reports a day at most.',
    },
    decision: {
      hide: {
        subject: 'Your ad was taken down',
        effect: 'Nobody else can see it, and its open offers have ended. Its photos are kept for {{days}} days.',
      },
      restore: {
        subject: 'Your ad was restored',
        effect: 'The decision to take it down has been reversed. Offers that ended then stay ended.',
      },
      suspend: {
        subject: 'Your account is suspended',
        effect:
          'Your ads are taken down, your open offers and deals have ended, and you cannot publish, offer or write until the suspension is lifted. You can still sign in, and download or delete your data. Deleting the account does not lift the suspension.',
      },
      reinstate: {
        subject: 'Your account is no longer suspended',
        effect: 'The ads that the suspension took down are back. Offers that ended then stay ended.',
      },
      ad: 'Ad: {{title}}\n{{link}}',
      waitsForSeller: 'It will show again once your suspension is lifted.',
      statement: `A person made this decision, not a program. Its ground is our terms:
{{terms}}

You can object within {{days}} days, free of charge. Name decision {{id}}, say why it is wrong, and write to {{contact}}

You can also turn to an out-of-court dispute settlement body, or to a court.`,
      hideRating: { subject: 'A rating that you gave was removed', effect: 'It no longer shows or counts.' },
      restoreRating: {
        subject: 'A rating that you gave was restored',
        effect: 'The decision to remove it has been reversed.',
      },
    },
    address: {
      code: {
        signIn:
          'Enter {{code}} to make this the address with which you sign in to {{site}}. The code works for ten minutes.\n\nIf you did not ask for it, ignore this message.',
        contact:
          'Enter {{code}} to make this your contact address on {{site}}. The code works for ten minutes.\n\nIf you did not ask for it, ignore this message.',
      },
      changed: 'Your sign-in address has changed',
      notice:
        'Your account on {{site}} now signs in with {{email}}, and no longer with this address.\n\nIf that was not you, write at once to {{contact}}',
    },
    warning: {
      subject: 'Send no money to a member whom we have suspended',
      text: 'You have lately dealt with a member whose account we have now suspended. Send them no money and no game.\n\nMember: {{name}}\nGame: {{title}}\n\nIf you have already paid and got nothing, tell your bank and the police, and write to {{contact}}',
    },
    rejection: {
      subject: 'A title that you wanted was turned down',
      lost: {
        wish: 'A moderator has turned down the title “{{title}}”, so it has left your wishlist.',
        exchange:
          'A moderator has turned down the title “{{title}}”, so your ad no longer asks for it in exchange. The ad stays up for sale, with its offers and any deal.',
      },
    },
  },

  preview: {
    needsScripts: '{{site}} needs JavaScript.',
    openToExchange: 'Open to an exchange',
    noCopy: 'No copy on sale right now',
    copies: { one: '{{count}} copy on sale', other: '{{count}} copies on sale' },
    manyCopies: 'Over {{count}} copies on sale',
    copiesFrom: '{{copies}}, from {{price, money}}',
  },

  permission: {
    NSCameraUsageDescription: 'Take photos of a game that you are selling.',
    NSPhotoLibraryUsageDescription: 'Choose photos of a game that you are selling.',
    NSLocationWhenInUseUsageDescription:
      'Show how far away each game is. Your position is rounded to about a kilometre.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Show how far away each game is. Your position is rounded to about a kilometre.',
  },

  legal: {
    picture: 'Picture',
    demo: 'This is a demo: its ads and sellers are samples.',
    notGiven: 'not given by the operator',
    noContact: 'the operator, who has not given an e-mail address yet',
    operator: '- **Name:** {{name}}\n- **Postal address:** {{address}}\n- **E-mail:** {{email}}',
    service: {
      database:
        '**A database host** stores your account, ads, offers, messages and our other records for us. What you delete can stay in its logs and backups for a time.',
      search:
        '**A search host** holds a copy of the active ads for us, with the centre of each one’s place. It gets what you search for and the rough position to search from, but not your name or address.',
      storage:
        '**A storage host** keeps the photos for us. They reach you through our server, so it does not see your network address.',
      mailgun: '**Mailgun** delivers our e-mail, and so gets your address and each mail’s text.',
      noMail:
        '**No mail service** is set up. Mail is printed and saved on the server, where the operator can read it. The saved copy stays until the operator removes it or you delete your account.',
      youTube: '**YouTube** (Google) is contacted only if you play a game’s video.',
      adMob:
        '**AdMob** (Google) serves the banners in the phone app, if your app shows any. Where the law requires consent, it asks first, and you can change your answer in Account. Google then gets your network address and facts about your device. The web app does not use it.',
      banner: '**Our own banner** in the web app loads from {{host}}, which sees your network address.',
      webPush:
        '**Your browser’s push service** (Google, Mozilla, Microsoft or Apple) carries our push, if you allow it. It sees when one is sent, and cannot read it.',
      fcm: '**Firebase Cloud Messaging** (Google), and on an iPhone Apple, carries our push to the phone app, if you allow it. They get its text: a game’s title, a member’s name and what happened, but no message.',
    },
    terms: `{{site}} lets players buy, sell and exchange used console games. You accept these terms by signing in.

## Who runs it

{{operator}}

## Deals are between members

We show ads, and pass on offers and messages. We take no fee, handle no payment, check no game and are no party to a
deal. You pay at the handover or on delivery. **Never pay in advance.** We never ask you for money or for your sign-in
code.

An ad pauses after {{adDays}} days, and an offer that gets no answer ends after {{offerDays}} days. Once an
offer is accepted, each side sees the other’s contact address, and has {{ratingDays}} days to rate the other.

You keep the rights to your words and photos, and let us store and show them for as long as the
[privacy notice](/privacy) says.

## What is forbidden

- Offering what you do not have, or stolen, counterfeit or pirated games
- Ads that mislead about the game, its condition or its price, or that are not for a game
- Demanding payment in advance, or leading people to other sites to cheat them
- Posing as someone else, or as this marketplace
- Threats, insults, hate, sexual content and anything else that is illegal
- Publishing other people’s personal data, or photos that you have no right to
- Spam, false ratings and reports that you know to be false
- Posting again what was hidden, or getting round a suspension or a block

## Reporting and blocking

Anyone can report an ad, a rating or a member, and a member can report a conversation of their own. You get a receipt and later
the decision. The person whom you report is not told who you are.

Blocking a member ends the open offers between you, stops offers, messages and alerts both ways, and keeps their ads
from you. Your blocks are listed in [Account](/account).

## Moderation

A person decides each report. A moderator can dismiss it, hide the ad, remove the rating, or suspend the member. Suspension takes down the
member’s ads and ratings, ends their deals, and warns those who have lately dealt with them. A suspended member can still download and delete their data, and deleting the
account does not lift the suspension. Moderators also correct, merge or reject the game titles that members add, and can bar a game from being listed.

Some checks are automatic:

- A name that poses as the marketplace or holds a link is refused.
- An exact repeat of a hidden ad is refused.
- A rating that holds an address, a phone number or a link is refused.
- One member’s ads for one game, photos, offers and messages are limited in number.
- In a member’s first {{newMemberDays}} days, an ad that holds a link or a phone number goes to the moderators. So does such an edit of an ad that has been reported. It stays up unless one of them hides it.

Nothing is hidden, and nobody is suspended, by software alone.

## Objecting

If we hide your ad or suspend you, we e-mail you the reason. You can object to that, or to the decision on your report,
within {{objectionDays}} days: write to {{contact}}. Hiding and suspending can both be undone. You
remain free to go to a court or a dispute settlement body.

## Leaving, and changes

You can download your data and delete your account at any time in [Account](/account).

When these terms change, so does the version below. We record the version that you accepted at your latest sign-in.`,
    privacy: `You can browse without an account. We store what a marketplace needs, and sell none of it.

## Who is responsible

{{operator}}

## What we store, and who sees it

- **Your sign-in address**, your language, your alert setting, and the terms that you accepted. Other members do not see them.
- **Your devices:** for each sign-in the kind of browser and system, the day on which it was last used, and its push address if you allow push. Only you see them.
- **Your contact address**, which is your sign-in address until you change it. The other side of an accepted offer sees it.
- **Your display name, town, joining date, number of deals and ratings.** They are public once you have made an ad, an offer or a message. So are the ratings that you give.
- **Your postcode or town.** Others see the town, and a distance in whole kilometres from that place’s centre. From a few such distances they can tell your postcode area. If you give only a town, they can tell only the town.
- **Your ads and photos** are public. Photos are stored without their metadata, such as where they were taken.
- **Offers and messages** are for you and the other side. Moderators can read a conversation, and see its photos, only if it was reported.
- **A postal address or a meeting place** is for the other side of that deal alone. It is erased when the deal is called off, and 30 days after it is complete.
- **What has happened** in your conversations and on your wishlist, and whether you have seen it, is for you alone. The other side sees the steps of your deal.
- **Your wishlist, alerts and blocks** are for you alone, with one exception: while you have an ad that takes any game in exchange, a member with whom it makes an exchange match sees that you want their game. They see no other part of your wishlist. Moderators see the game titles that you ask for or add.
- **Reports:** who made one (a visitor’s address), the reason, the note, and a copy of what was reported. They are for moderators. The person reported is never told who it was.
- **Moderators’ decisions**, with who made each and why.

The operator has access to the database itself. We use your data to give you the service that you signed up for, and to
keep it free of fraud and abuse. Wishlist alerts are mailed only with your consent, which you can withdraw in Account
or in any alert.

In your first {{newMemberDays}} days, your ads are checked automatically for links and phone numbers. The [terms](/terms) describe this and the
other checks.

## Your device

If you allow it, your position is rounded to about a kilometre and sent with your requests, to work out distances. It is
never stored. Your session, profile, language, drafts, filters, unsent messages, your latest conversations and the last ads that you browsed are kept on
your device. We set no cookies.

Our logs hold no e-mail or network address. To limit how often requests are made, we count them under a keyed hash of
your account or, for a visitor, of your network address. In the same way we note that you have a conversation open, to
spare you its e-mail. Both are cleared within two hours, and are not part of your download.

## Other services

{{services}}

## How long we keep it

- A session lasts {{sessionDays}} days, and a sign-in code {{codeMinutes}} minutes. A new address that you do not confirm is cleared within hours, and a former one once it has been told of the change. Requests for codes and wrong tries are cleared within hours, with their hash of your network address.
- An ad pauses after {{adDays}} days. Deleting it erases its description, place and photos.
- A photo that is in no ad is erased after {{photoDays}} days.
- A hidden ad’s photos are kept for {{objectionDays}} days, for moderators alone, so that the decision can be undone. A fingerprint of the ad is kept as long, even if you delete it, so that it cannot be posted again.
- A report’s note, who made it and the copy of what was reported are erased {{objectionDays}} days after the decision. Deleting the ad or the account that was reported does not erase the copy sooner.
- The rest stays until you delete your account.

## Downloading and deleting your data

In Account, “Download my data” gives you a file of what we store about you, with your photos. It leaves out what would tell who reported
or blocked you or which moderator decided, open reports about you, the copies kept with reports, and sign-in secrets.

“Delete account” erases your addresses, name, place, photos, wishlist, blocks and the text of your ads at
once. **You do not need the app for this:** sign in at {{accountPage}} in any browser. Both work while you are suspended.

These outlast your account:

- The game, terms and dates of your ads and offers, the dates of your conversations, and whether your ratings were good or bad. They are part of other members’ records, and carry neither your name nor your words.
- Your messages, for {{keptDays}} days and without your name, so that those who got them can still read and report them.
- A keyed hash of your address, for those {{keptDays}} days if you had offers or messages, and while a report about you is open. By it a suspension, and other members’ blocks, meet a new account with that address.
- A game title that you added, while another member uses it.
- Reports that you made, no longer linked to you, and copies of what was reported, for the time above.
- The record of moderators’ decisions and their reasons, without your name or address.
- If you are suspended, the reason and a hash of your address for {{suspensionDays}} days, so that signing up again does not lift the suspension.
- Mail that was delivered, and any backups that the operator made earlier.

## Your rights

You can ask to see, correct, erase or take away your data, and restrict or object to its use. Write to
{{contact}}. You can also complain to a data protection authority.`,
    imprint: `## Who runs this marketplace

{{operator}}

## Contact

Members, visitors and authorities can write to {{contact}}.

To tell us of an illegal or false ad, choose Report on its page. You need no account for that.

Each ad comes from the member who is named on it. See the [terms](/terms) and the [privacy notice](/privacy).`,
  },

  deal: {
    waitsForYou: 'It is your turn to answer {{name}}',
    waitingFor: 'Waiting for {{name}} to answer',
    onHold: 'It cannot be accepted now, since a game in it is reserved for another deal',
    open: 'Open the conversation',
    answer: 'Answer',
    youAreSuspended: 'Your account was suspended.',
    offBecause: 'The deal is off. {{why}}',
    endedBecause: 'The offer has ended. {{why}}',
    expired: 'The offer has expired',
    step: {
      offered: { mine: 'You made an offer', theirs: '{{name}} made an offer' },
      countered: { mine: 'You made a counter-offer', theirs: '{{name}} made a counter-offer' },
      accepted: { mine: 'You accepted', theirs: '{{name}} accepted' },
      declined: { mine: 'You declined', theirs: '{{name}} declined' },
      withdrawn: { mine: 'You withdrew your offer', theirs: '{{name}} withdrew the offer' },
      calledOff: { mine: 'You called the deal off', theirs: '{{name}} called the deal off' },
      completed: {
        mine: 'You confirmed too. The deal is complete',
        theirs: '{{name}} confirmed too. The deal is complete',
      },
      priceChanged: {
        mine: 'You changed the price to {{price, money}}',
        theirs: '{{name}} changed the price to {{price, money}}',
      },
      meetingProposed: { mine: 'You proposed a meeting', theirs: '{{name}} proposed a meeting' },
      meetingAgreed: { mine: 'You agreed to the meeting', theirs: '{{name}} agreed to the meeting' },
      addressGiven: { mine: 'You gave your address', theirs: '{{name}} gave an address' },
      shipped: { mine: 'You sent the parcel', theirs: '{{name}} sent the parcel' },
      confirmed: { mine: 'You confirmed the handover', theirs: '{{name}} confirmed the handover' },
      disputed: {
        mine: 'You said that the handover did not happen',
        theirs: '{{name}} says that the handover did not happen',
      },
    },
    next: {
      meet: 'Agree on a time and a place with {{name}}',
      agree: '{{name}} proposes a meeting',
      address: '{{name}} needs your address',
      ship: 'Send the parcel to {{name}}',
      in_person: 'Confirm once you have met {{name}}',
      cod: 'Confirm once the parcel from {{name}} is here',
      answerClaim: '{{name}} says that the handover has happened',
      awaitConfirmation: 'Waiting for {{name}} to confirm',
    },
    awaiting: {
      meet: 'Waiting for {{name}} to propose a meeting',
      agree: 'Waiting for {{name}} to agree',
      address: 'Waiting for the address of {{name}}',
      ship: 'Waiting for {{name}} to send the parcel',
      confirm: 'Waiting for the parcel to reach {{name}}',
    },
    reminder: {
      meetingSoon: 'Your meeting with {{name}} is soon',
      reminded: 'Your deal with {{name}} waits for your next step',
      stalled: '{{name}} has taken no step for three days',
      unopposed: 'Nobody objected, so your deal with {{name}} is complete',
    },
  },

  push: {
    question: { offer: 'Hear the answer at once?', ad: 'Hear of offers at once?', wish: 'Hear of new ads at once?' },
    allow: 'Allow push',
  },
} as const;
