export const legal = {
  sectionHeading: '{{number}}. {{heading}}',
  terms: {
    title: 'Terms of Service',
    sections: [
      {
        heading: 'About these terms',
        text: 'These terms apply between you and the operator of Surimono, who is named in the seller notice under Account. You accept them by creating an account. If you are under 18, you need the consent of a parent or guardian.',
      },
      {
        heading: 'Your account',
        text: 'Use an e-mail address that you can receive mail at, and keep your password to yourself. Tell us in Chat if you think that someone else has used your account. You can delete your account at any time under Account.',
      },
      {
        heading: 'Your work',
        text: 'You keep all rights to what you upload and design. You allow us to store, convert and print it only to provide the service to you. We do not publish it or use it for advertising.',
      },
      {
        heading: 'Templates, materials and fonts',
        text: 'You may use the templates, materials, photos and fonts in your designs, including on goods that you sell, under the licence of each item. Where a licence requires a credit, the app shows the credit line when you export or order. Do not redistribute the catalogue itself.',
      },
      {
        heading: 'What is not allowed',
        text: "Do not upload or order anything that is unlawful or infringes someone else's copyright, trade mark, privacy or publicity rights. For fan works, follow the rights holder's guidelines. Do not disrupt the service or use another member's account. We may refuse and refund an order, or close an account, that breaks these rules.",
      },
      {
        heading: 'Orders and payment',
        text: 'Prices are in Japanese yen and include consumption tax. Printing and shipping are shown separately before you order. Your card is charged when you place the order, and the contract is formed when the payment succeeds. The arrival date is an estimate.',
      },
      {
        heading: 'Cancellations and returns',
        text: 'You can cancel for a full refund until production starts. Goods are made to order, so we cannot accept a cancellation or return after that unless they are faulty or not what you ordered; in that case, contact us in Chat. Printed colours and positions can differ slightly from the screen.',
      },
      {
        heading: 'Availability and liability',
        text: 'We may suspend the service for maintenance or because of events beyond our control. Except in cases of our intent or gross negligence, our liability is limited to direct and ordinary loss. Nothing here limits your rights under consumer law.',
      },
      {
        heading: 'Changes and governing law',
        text: 'We will tell you in the app or by e-mail before a change to these terms takes effect. These terms are governed by the law of Japan.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we collect',
        text: 'Your e-mail address, display name and language; your designs, uploaded images and favourites; your delivery addresses, phone numbers and orders; and your chat messages. With social sign-in, we receive your identifier, name and e-mail address from that service. Passwords are stored only as hashes.',
      },
      {
        heading: 'What we do not collect',
        text: 'Your card number goes directly to the payment processor; we receive only the brand and last four digits. Location data is removed from photos when they are uploaded. The app contains no advertising or tracking software.',
      },
      {
        heading: 'How we use it',
        text: 'To sign you in, sync your designs, process your images, make and deliver your orders, take payments and make refunds, answer your questions, send you mail about your account and orders, and prevent misuse. Background removal runs on our own servers, and your images are not used to train it.',
      },
      {
        heading: 'Who receives it',
        text: 'The companies that host the service, deliver our mail, process payments, and print and deliver your orders receive only what that work requires. We give your information to no one else without your consent, unless the law requires it.',
      },
      {
        heading: 'On your device',
        text: 'The app keeps your drafts and recently used images on your device so that you can work offline. They stay when you sign out, and are removed when you delete your account on that device or uninstall the app. The app opens your photos or camera only when you choose to add or save an image.',
      },
      {
        heading: 'How long we keep it',
        text: 'Until you delete your account. Your designs, uploads, favourites, cart, addresses and chat are then deleted at once. An order in progress keeps its address and print files until it ends. After that, we keep only its amounts, with nothing that identifies you. Copies in backups are removed as those backups expire.',
      },
      {
        heading: 'Your rights and contact',
        text: 'You can ask us to disclose, correct, stop using or delete your information. Write to us in Chat, or use the contact details in the seller notice under Account.',
      },
    ],
  },
};
