import { SUPPORT_EMAIL } from "@/constants/supportEmail";

import type { LegalDocument } from "./LegalDocument";

export const TERMS: LegalDocument = {
  title: "Terms of use",
  summary: "Be an adult, be yourself, be kind, and turn up when you say you will.",
  sections: [
    {
      heading: "Who can join",
      paragraphs: [
        "These terms are the agreement between you and Candlelit. You accept them, with our safety standards, when you create an account.",
        "You must be 18 or over and give your real date of birth. Keep to one account, use your own name and photos, and never share a sign-in code.",
      ],
    },
    {
      heading: "What Candlelit does",
      paragraphs: [
        "We introduce members by their values, pace and tastes, and book tables at partner venues. Chat opens and photos clear only after two members have met.",
        "We can’t promise that there will be someone to introduce, that a table will be free, or that you’ll get on. We don’t check members’ identities or criminal records.",
      ],
    },
    {
      heading: "Requests and tables",
      paragraphs: [
        "A request counts towards your weekly limit when you send it, and expires within 48 hours. A table is yours once the venue confirms it. If the venue hasn’t within 2 hours, the table is released and you can pick another.",
        "You can cancel until the other person has checked in. Cancelling less than 3 hours before the start is noted on your account, where you and our reviewers can see it.",
        "Check-in is open from 30 minutes before the start until 30 minutes after. If you don’t check in, the date is recorded as missed.",
      ],
    },
    {
      heading: "Food and drink",
      paragraphs: [
        "Where ordering is available, you buy from the venue and each of you pays for your own order. The venue is responsible for what it serves, for allergen information and for checking your age. It can refund an order that it can’t serve.",
      ],
    },
    {
      heading: "Membership",
      paragraphs: [
        "Candlelit is free within the limits shown in Membership. Where they’re offered, Plus and Pro raise those limits and renew monthly or yearly until you cancel in your app store, which also handles refunds.",
        "Deleting your account doesn’t cancel a subscription. When a plan ends, you return to Free and keep the dates you’ve booked.",
      ],
    },
    {
      heading: "The companion and coaches",
      paragraphs: [
        "The companion is an AI and can be wrong. Neither its replies nor coaches’ articles are medical, legal or emergency advice. You can report any of the companion’s replies.",
      ],
    },
    {
      heading: "What you share",
      paragraphs: [
        "Your photos, messages and articles stay yours. You allow us to store, resize, soften and show them as the privacy notice describes, only to run Candlelit. Share only what you have the right to share.",
      ],
    },
    {
      heading: "Venues and coaches",
      paragraphs: [
        "We review every listing and article before members see it, and give a reason if we reject one. Keep your details, prices and tables accurate, honour the bookings you confirm, hold the licences your work needs, and use guests’ details only to host their date.",
      ],
    },
    {
      heading: "Suspension and leaving",
      paragraphs: [
        "We may suspend an account that breaks these terms or the safety standards. Suspension hides your profile, cancels your dates and closes your chats. Deleting the account and joining again doesn’t lift it. Write to us if you think we’ve made a mistake.",
        "You can delete your account in Settings at any time.",
      ],
    },
    {
      heading: "Our responsibility",
      paragraphs: [
        "We run Candlelit with reasonable care, but it may sometimes be unavailable. As far as the law allows, we aren’t responsible for what members, venues or coaches do. Nothing here limits your rights as a consumer, or any liability that the law doesn’t let us limit.",
      ],
    },
    { heading: "Questions", paragraphs: [`Write to ${SUPPORT_EMAIL}.`] },
  ],
};
