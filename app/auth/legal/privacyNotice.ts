import { SUPPORT_EMAIL } from "@/constants/supportEmail";

import type { LegalDocument } from "./LegalDocument";

export const PRIVACY_NOTICE: LegalDocument = {
  title: "Privacy notice",
  summary: "We keep what we need to introduce you and book a table. We don’t sell it, and you can erase it.",
  sections: [
    {
      heading: "What we keep",
      paragraphs: [
        "Your account: your email address or phone number, your date of birth and your plan. For a venue or coach, also your listing, menu or articles.",
        "Your profile: first name, gender, who you’d like to meet, age range, city, values, pace, tastes, photos and reference photos. Some of this can reveal your sexual orientation or beliefs. We use it with your consent, which you withdraw by deleting your account.",
        "Your activity: when you last used the app, your introductions, requests, dates, check-ins, late cancellations, orders, messages, feedback, companion chats, blocks and reports. We use it to run Candlelit and keep it safe. No card number passes through the app.",
      ],
    },
    {
      heading: "What other members see",
      paragraphs: [
        "Only someone you’re introduced to, or have a request or date with, sees your first name, age, city, values, pace, tastes and softened photos.",
        "A softened photo has lost its detail, but someone who knows you might still recognise its shapes and colours. Your original photos are shown after you’ve completed a date together, until either of you blocks the other.",
        "Your contact details, date of birth, feedback and reference photos are never shown to another member.",
      ],
    },
    {
      heading: "What venues and reviewers see",
      paragraphs: [
        "The venue sees both first names, the time and table, who has checked in or is running late, and paid orders.",
        "When someone reports you, our reviewers see a copy of your profile, photos, late cancellations and the last 50 messages between the two of you. They have no other access to chats. If you are suspended, they see your name and the reason.",
      ],
    },
    {
      heading: "What goes to the AI model",
      paragraphs: [
        "To write introductions, openers and replies, we send our AI provider your first name, age, city, values, pace and tastes, details of the date in question, your companion chat, your feedback notes and what the companion remembers.",
        "When it writes for someone you’re introduced to, it receives only the profile details that they can see. We never send it photos, contact details or messages between members.",
        "Reference photos are compared on our own server, by composition and texture. No face is analysed, and colour and brightness are ignored.",
      ],
    },
    {
      heading: "Your phone",
      paragraphs: [
        "We store the centre of your city, never your position. If you allow location, it’s used on your phone to sort venues. The camera is used to scan table codes, and we receive only the photos you pick.",
        "Introductions, dates and chats are saved on your phone so that you can read them offline. Signing out wipes them.",
      ],
    },
    {
      heading: "Who works for us",
      paragraphs: [
        "Google Firebase hosts your data. Email and text providers deliver codes and notifications, which carry no names or message text. Sentry receives crash reports. Apple or Google draws the maps. Your app store and our payment provider handle purchases. Data is encrypted in transit.",
      ],
    },
    {
      heading: "Your choices",
      paragraphs: [
        "In the app you can edit your profile, pause introductions, switch off emails, remove what the companion remembers, clear its chat, download your data and delete your account.",
      ],
    },
    {
      heading: "Deleting your account",
      paragraphs: [
        "We keep your data until you delete your account. Your profile then disappears at once, your dates are cancelled and your chats close. Your data is erased within 30 days.",
        "What stays, no longer linked to your account: other members’ own messages and feedback, their record of requests, dates and chats without your name, venues’ order totals, and reports and review decisions without your content. If you were suspended, we keep a scrambled form of your email address or phone number so that the suspension holds.",
      ],
    },
    {
      heading: "Questions and complaints",
      paragraphs: [`Write to ${SUPPORT_EMAIL}. You can also complain to the data protection authority where you live.`],
    },
    {
      heading: "Credits",
      paragraphs: [
        "City and region data comes from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence. Time zone boundaries are © OpenStreetMap contributors, under the Open Database Licence.",
      ],
    },
  ],
};
