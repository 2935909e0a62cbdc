/** Returns the texts that the app and the web endpoint both show, by page name. */
export function getLegalPages(contactEmail) {
  return {
    privacy: { title: "Privacy notice", sections: getPrivacySections(contactEmail) },
    terms: { title: "Terms", sections: getTermsSections(contactEmail) },
    deletion: { title: "Delete your data", sections: getDeletionSections(contactEmail) }
  };
}

export const DELETED_DATA = [
  "Your sign-in address, card, photo and applications",
  "Your favourites, RSVPs, friends, visits and blocks",
  "Any role you have at a venue or in the club",
  "Your name in reports and in the club's log"
];

export const RETAINED_DATA =
  "Venues keep the fact that a discount was used, without your name or member number, so their totals stay right. The club keeps a record that the deletion was done, under a random id.";

function getPrivacySections(contactEmail) {
  return [
    {
      heading: "Who we are",
      paragraphs: [
        `Fyraften is a club for people who work in Copenhagen's hospitality trade, and is responsible for your data. Write to us at ${contactEmail}.`
      ]
    },
    {
      heading: "What we keep, and why",
      paragraphs: [
        "To run your membership we keep your e-mail address, name, photo, role, workplace and member number, the discounts you use, your favourites, RSVPs, friends and blocks. For venue staff we keep an e-mail address and the venue.",
        "To keep the club safe we keep reports about members, a log of what reviewers do, and short-lived counts of sign-in and PIN attempts. We sell nothing and show no ads."
      ]
    },
    {
      heading: "Your proof of work",
      paragraphs: [
        "Only you and the club's reviewers can see it. The boxes you draw are burned into the picture before it is stored, and the original is never stored. The proof is deleted when you're approved, or 30 days after a rejection."
      ]
    },
    {
      heading: "Who sees what",
      paragraphs: [
        "Members can find your name, photo, role and member number by searching, and see your name and photo on the guest list of an event you join. So can the venue that holds the event.",
        "A venue sees your member number, the offer and the time when you use one of its discounts.",
        "Friends see the venue and the date of your visits as they happen, never the offer, an amount or a time of day. You can turn this off in Profile.",
        "Reviewers see your application and your card."
      ]
    },
    {
      heading: "Your location",
      paragraphs: [
        "Near me and distances are worked out on your phone, and your position never leaves it. A position you choose for your own venue is saved as the venue's."
      ]
    },
    {
      heading: "Who helps us",
      paragraphs: [
        "Google Firebase stores the data and handles sign-in, and our mail provider delivers our e-mails. Bugsnag receives crash reports, which hold technical details about the error and the phone, and never a PIN, code, address or picture."
      ]
    },
    {
      heading: "Your rights",
      paragraphs: [
        `In Profile you can correct your details, download your data and delete it. We keep it until you do. You can also write to ${contactEmail}, or complain to Datatilsynet, the Danish Data Protection Agency.`
      ]
    }
  ];
}

function getTermsSections(contactEmail) {
  return [
    {
      heading: "Membership",
      paragraphs: [
        "Membership is free, and is for people who work in Copenhagen's restaurants, bars, hotels and cafés. A reviewer checks each application. Your card is personal: don't lend it or your account to anyone."
      ]
    },
    {
      heading: "Discounts",
      paragraphs: [
        "Each venue sets its own offers, hours and terms, and can change or pause them. You can use an offer once a day, while it is live. Savings are estimates.",
        "Only venue staff may enter the PIN. A discount confirmed without signal is checked when your phone is back online, and isn't recorded if the PIN was wrong or more than 7 days have passed."
      ]
    },
    {
      heading: "Good company",
      paragraphs: [
        "Treat staff and other members as you'd like guests to treat you. You can block or report a member. The club can suspend a membership that is misused, and will tell you why."
      ]
    },
    {
      heading: "Partner venues",
      paragraphs: [
        "A venue honours the offers and events it publishes, and keeps its PIN among its staff. The club can take down an offer or event, or deactivate a venue."
      ]
    },
    {
      heading: "Leaving",
      paragraphs: [
        `You can delete your account in Profile at any time. Questions go to ${contactEmail}.`
      ]
    }
  ];
}

function getDeletionSections(contactEmail) {
  return [
    {
      heading: "How",
      paragraphs: [
        "In the Fyraften app, open Profile and choose Delete my data. Your access ends at once. The rest is normally gone within minutes, and always within 30 days.",
        `If you can't use the app, write to ${contactEmail} from the address you sign in with.`
      ]
    },
    { heading: "What is deleted", paragraphs: DELETED_DATA },
    { heading: "What stays", paragraphs: [RETAINED_DATA] }
  ];
}
