export const legal = {
  titles: { privacy: 'Privacy', terms: 'Terms of use' },
  summaries: {
    privacy: 'Bowlwise stores your records to back them up and share them with your household. There are no ads.',
    terms: 'Bowlwise compares ingredient lists. The pack in your hand and your vet have the last word.',
  },
  privacy: {
    account: {
      title: 'Your account',
      paragraphs: [
        'We store your email address, your name, your phone number if you add one, when you signed up, your plan and your household. Your name starts as the first part of your email address.',
        'Sign-in codes reach you through a mail provider. A code works for 10 minutes, and a sign-in ends after a year without use. Our server stores both only as hashes.',
      ],
    },
    records: {
      title: 'Your records',
      paragraphs: [
        'Pets, vet contacts, allergies, diary entries, diets, reminders, doses, health records, photos, PDFs, saved foods and your scan history are stored on your phone and on our server. They are encrypted on the way, but not end to end.',
        'Appearance, language and units stay on your phone, and your phone schedules your reminders itself. Its own backup may include Bowlwise’s data.',
      ],
    },
    household: {
      title: 'What others see',
      paragraphs: [
        'Members of your household see your name, when you joined and everything about the shared pets, including who gave a dose. They don’t see your email address, phone number, personal pets, saved foods or scan history.',
        'An emergency card, a vet report or an export goes only where you send it.',
      ],
    },
    scanning: {
      title: 'Scanning',
      paragraphs: [
        'Barcodes and label photos are read on your phone, and verdicts are worked out there. On Android, Google’s ML Kit does the reading. It can send Google technical usage data, but no pictures.',
        'A scanned barcode is sent to our server. The server may ask Open Pet Food Facts for it, without saying who scanned it.',
      ],
    },
    submissions: {
      title: 'Products you add',
      paragraphs: [
        'A submission and its photo are stored with your account. Moderators see them without your name. Once approved, the product’s details are visible to everyone; the photo is not.',
      ],
    },
    aiHelp: {
      title: 'AI help',
      paragraphs: [
        'Only after you agree, the text you give to AI help goes through our server to an outside AI provider. We add nothing about you and don’t store the text, but the provider handles it under its own terms, so leave out names and addresses.',
        'You can withdraw your consent in Profile.',
      ],
    },
    payments: {
      title: 'Payments',
      paragraphs: [
        'Apple or Google takes the payment, and we never see your payment details. The store receives your account’s random identifier. We store the purchase’s identifier and ask the store whether it is still active.',
      ],
    },
    logs: {
      title: 'Logs',
      paragraphs: [
        'Our server logs each request’s time, path and outcome, and technical details of errors. A path can include a barcode or a random identifier.',
        'To limit abuse, it counts sign-in requests by a hash of the email address and of the IP address. These counts expire after an hour.',
      ],
    },
    deletion: {
      title: 'Export and deletion',
      paragraphs: [
        'In Profile you can export your records or delete your account, free and at any time. Signing out removes your records from this phone.',
        'Deleting your account removes your details, personal pets, scans, saved foods and submissions from our server. Shared pets are deleted too if no member remains. Otherwise they stay, including your name on doses you gave.',
        'Approved products stay, with no link to you, and so do the random identifiers of deleted pets. Server backups hold deleted data until they are replaced.',
      ],
    },
  },
  terms: {
    advice: {
      title: 'Not veterinary advice',
      paragraphs: [
        'A verdict says only whether an ingredient list names something you recorded for your pet. Green doesn’t mean that a food is safe: recipes change, lists can be wrong or misread, and traces are often not declared. Always check the pack.',
        'The quality score, possible triggers, the diet guide and AI suggestions are aids, not a diagnosis. If your pet is unwell, call your vet.',
      ],
    },
    reminders: {
      title: 'Reminders',
      paragraphs: [
        'Your phone can delay or silence a notification, and a dose given by someone else shows only after both phones have synced. Don’t rely on Bowlwise alone for vital medication.',
      ],
    },
    account: {
      title: 'Your account',
      paragraphs: [
        'Anyone who can read your email can sign in as you, so keep it secure. Your records remain yours. Each photo or PDF can be up to 10 MB, and you have 1 GB in all.',
      ],
    },
    pro: {
      title: 'Free and Pro',
      paragraphs: [
        'The free plan holds two pets. Pro adds unlimited pets, creating a household, and AI help up to 50 times a day.',
        'Pro is a monthly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy. A free trial turns into a paid period, and each period renews, unless you cancel in the store at least 24 hours before it ends. The store also handles refunds.',
        'When Pro ends, nothing is deleted. Pets beyond the first two become read-only, and you can still scan for them and export their records.',
      ],
    },
    household: {
      title: 'Households',
      paragraphs: [
        'A household holds four people. Each can see, edit and delete its pets, so give the invite code only to people you trust. Shared pets follow the creator’s plan, and stay with the household when someone leaves or is removed.',
      ],
    },
    submissions: {
      title: 'Products you add',
      paragraphs: [
        'Copy the label faithfully, and send only photos that you took. By submitting a product you allow Bowlwise to check it, correct it and show its details to everyone, also after you delete your account. A moderator can reject it.',
      ],
    },
    data: {
      title: 'Food data',
      paragraphs: [
        'Bowlwise contains information from Open Pet Food Facts (world.openpetfoodfacts.org), which is made available under the Open Database License (ODbL). Other products come from Bowlwise’s users.',
      ],
    },
    ending: {
      title: 'Leaving Bowlwise',
      paragraphs: [
        'You can delete your account in Profile at any time. Neither that nor removing the app cancels a subscription: cancel it in the store.',
      ],
    },
  },
};
