import alarm from "@/assets/illustrations/alarm.webp";
import ambulance from "@/assets/illustrations/ambulance.webp";
import announcement from "@/assets/illustrations/announcement.webp";
import antenna from "@/assets/illustrations/antenna.webp";
import ballot from "@/assets/illustrations/ballot.webp";
import barrier from "@/assets/illustrations/barrier.webp";
import bell from "@/assets/illustrations/bell.webp";
import broom from "@/assets/illustrations/broom.webp";
import calendar from "@/assets/illustrations/calendar.webp";
import card from "@/assets/illustrations/card.webp";
import carpentry from "@/assets/illustrations/carpentry.webp";
import chat from "@/assets/illustrations/chat.webp";
import check from "@/assets/illustrations/check.webp";
import clipboard from "@/assets/illustrations/clipboard.webp";
import delivery from "@/assets/illustrations/delivery.webp";
import electrical from "@/assets/illustrations/electrical.webp";
import envelope from "@/assets/illustrations/envelope.webp";
import estate from "@/assets/illustrations/estate.webp";
import fire from "@/assets/illustrations/fire.webp";
import football from "@/assets/illustrations/football.webp";
import guest from "@/assets/illustrations/guest.webp";
import gym from "@/assets/illustrations/gym.webp";
import hourglass from "@/assets/illustrations/hourglass.webp";
import key from "@/assets/illustrations/key.webp";
import lock from "@/assets/illustrations/lock.webp";
import party from "@/assets/illustrations/party.webp";
import plumbing from "@/assets/illustrations/plumbing.webp";
import pool from "@/assets/illustrations/pool.webp";
import receipt from "@/assets/illustrations/receipt.webp";
import rules from "@/assets/illustrations/rules.webp";
import search from "@/assets/illustrations/search.webp";
import service from "@/assets/illustrations/service.webp";
import shield from "@/assets/illustrations/shield.webp";
import taxi from "@/assets/illustrations/taxi.webp";
import tennis from "@/assets/illustrations/tennis.webp";
import ticket from "@/assets/illustrations/ticket.webp";
import tools from "@/assets/illustrations/tools.webp";
import tree from "@/assets/illustrations/tree.webp";
import vehicle from "@/assets/illustrations/vehicle.webp";
import worker from "@/assets/illustrations/worker.webp";

export const ILLUSTRATIONS = {
  alarm,
  ambulance,
  announcement,
  antenna,
  ballot,
  barrier,
  bell,
  broom,
  calendar,
  card,
  carpentry,
  chat,
  check,
  clipboard,
  delivery,
  electrical,
  envelope,
  estate,
  fire,
  football,
  guest,
  gym,
  hourglass,
  key,
  lock,
  party,
  plumbing,
  pool,
  receipt,
  rules,
  search,
  service,
  shield,
  taxi,
  tennis,
  ticket,
  tools,
  tree,
  vehicle,
  worker,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
