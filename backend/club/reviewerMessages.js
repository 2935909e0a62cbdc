export const REVIEWER_ADDED_MESSAGE = {
  subject: "You're now a Fyraften reviewer",
  heading: "You're a reviewer",
  paragraphs: [
    "You can now check applications, look after members and take on partner venues.",
    "Open Fyraften and sign in with this address to get started."
  ]
};

export const REVIEWER_REMOVED_MESSAGE = {
  subject: "You're no longer a Fyraften reviewer",
  heading: "Thanks for your help",
  paragraphs: [
    "Your access to the reviewer console has ended. A membership or venue of your own isn't affected."
  ]
};
