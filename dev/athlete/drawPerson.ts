import type { Body, BodySide } from './body';
import { getDirection, type Point } from './geometry';
import type { Projection } from './scene';

export interface Appearance {
  /** Prefixes the SVG gradient ids, which must be unique in a frame. */
  id: string;
  jerseyColor: string;
  skinColor: string;
  hasPonytail: boolean;
  hasBall: boolean;
}

/** Face landmarks relative to the shoulder, with the head upright. */
export const FACE_POINTS = {
  nose: { x: 13, y: -19.5 },
  eye: { x: 8.2, y: -23 },
  ear: { x: 0, y: -21 },
};

const HAIR_COLOR = '#24170F';
const SHORTS_COLOR = '#232838';
const FAR_SIDE_BRIGHTNESS = 0.8;

function scaleBrightness(color: string, factor: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  return `rgb(${channels.map((channel) => Math.min(255, Math.round(channel * factor))).join()})`;
}

function drawGradients(id: string, appearance: Appearance, brightness: number): string {
  const colors = {
    skin: appearance.skinColor,
    jersey: appearance.jerseyColor,
    shorts: SHORTS_COLOR,
  };
  return Object.entries(colors)
    .map(
      ([name, color]) => `<linearGradient id="${id}-${name}">
        <stop offset="0" stop-color="${scaleBrightness(color, 0.74 * brightness)}"/>
        <stop offset="0.55" stop-color="${scaleBrightness(color, brightness)}"/>
        <stop offset="1" stop-color="${scaleBrightness(color, 1.08 * brightness)}"/>
      </linearGradient>`,
    )
    .join('');
}

/** A part is drawn from its joint at (0, 0) along +y, with its front toward +x. */
function drawPart(joint: Point, directionDegrees: number, shapes: string): string {
  const position = `${joint.x.toFixed(2)} ${joint.y.toFixed(2)}`;
  return `<g transform="translate(${position}) rotate(${(-directionDegrees).toFixed(2)})">${shapes}</g>`;
}

function drawLeg({ hip, knee, ankle, heelRaise }: BodySide, id: string): string {
  const shin = `<path d="M-5.4 0A5.4 5.4 0 0 1 5.4 0C5.2 12 3.6 28 3.1 41H-3.1C-3.4 30-8.6 18-5.4 0Z" fill="url(#${id}-skin)"/>
    <path d="M-4 31H3.8L3.4 42H-3.4Z" fill="#E9ECF2"/><path d="M-3.9 33.2H3.7" stroke="#39415A"/>`;
  const shoe = `<path d="M-5-1.5Q0 1 4-2C8 1.5 13 2.4 17 3.4Q20 4.6 19.6 7H-6Q-6.8 2-5-1.5Z" fill="#F7F8FB"/>
    <path d="M-6.2 6.2H19.8V7Q19.6 8.3 18 8.3H-5Q-6.2 8.3-6.2 7Z" fill="#FF6B2C"/>
    <path d="M5 .2 3.6 2.4M8 1.6 6.8 3.6M11 2.6 10 4.4" stroke="#8B93A7" stroke-width=".7"/>`;
  const thigh = `<path d="M-8 0H8C9.4 14 7.6 30 5.4 42A5.4 5.4 0 0 1-5.4 42C-6.6 30-9 14-8 0Z" fill="url(#${id}-skin)"/>
    <path d="M-10.6 0A10.2 10.2 0 0 1 9.8 0C10.4 9 10 17 9.4 24Q0 26-9.2 24C-10 16-11.4 8-10.6 0Z" fill="url(#${id}-shorts)"/>
    <path d="M0 2V24.8" stroke="#D5D9E3" stroke-width="1.1"/>`;
  return [
    drawPart(knee, getDirection(knee, ankle), shin),
    drawPart(ankle, -heelRaise, shoe),
    drawPart(hip, getDirection(hip, knee), thigh),
  ].join('');
}

function drawArm({ shoulder, elbow, wrist, handDirection }: BodySide, id: string): string {
  const hand = `<path d="M-2.3-1H2.3L3.2 4 5.4 7.6Q5 9.4 3.2 7.8L2.6 13Q0 17-2.4 13.4-3.8 6-2.3-1Z" fill="url(#${id}-skin)"/>`;
  const forearm = `<path d="M-3.8 0A3.8 3.8 0 0 1 3.8 0C4.8 8 2.8 17 2.3 25A2.3 2.3 0 0 1-2.3 25C-2.8 17-4.6 8-3.8 0Z" fill="url(#${id}-skin)"/>`;
  const upperArm = `<path d="M-4.8 0H4.8C5.6 12 4.8 20 3.8 28A3.8 3.8 0 0 1-3.8 28C-4.6 20-5.6 10-4.8 0Z" fill="url(#${id}-skin)"/>
    <path d="M-6.2 0A6.2 6.2 0 0 1 6.2 0L6 13H-6Z" fill="url(#${id}-jersey)" stroke="#000" stroke-opacity=".16" stroke-width=".5"/>
    <path d="M-6 12.6H6" stroke="#F7F8FB" stroke-width="1.3"/>`;
  return [
    drawPart(wrist, handDirection, hand),
    drawPart(elbow, getDirection(elbow, wrist), forearm),
    drawPart(shoulder, getDirection(shoulder, elbow), upperArm),
  ].join('');
}

function drawTorso({ shoulder, hip }: BodySide, id: string): string {
  const jersey = `<path d="M-5-7.5Q1-5 6-5C11 0 14 8 13 17 12 27 10.4 36 11.4 46Q0 49-11.2 45C-9.6 38-8.4 32-9.6 22-11.6 10-11.6-2-5-7.5Z" fill="url(#${id}-jersey)"/>
    <path d="M-5-7.3Q1-4.6 6.2-4.8" fill="none" stroke="#F7F8FB" stroke-width="1.4"/>
    <path d="M-7 36Q0 40 8 38M-6 29Q-1 32 5 31" fill="none" stroke="#000" stroke-opacity=".13" stroke-width=".9"/>`;
  return drawPart(shoulder, getDirection(shoulder, hip), jersey);
}

function drawHead({ near, headLean }: Body, { id, skinColor, hasPonytail }: Appearance): string {
  const { eye, ear } = FACE_POINTS;
  const head = `<path d="M-3.6-18H5.6L5.4 0H-5Z" fill="${scaleBrightness(skinColor, 0.84)}"/>
    <path d="M-7-24C-7-35 10-36 11-25.5L10.9-23.4 13.3-19.2Q12.8-18 11.2-17.8L11.4-15.8 10.6-13.6Q10.6-10.6 7.4-10.8C2-11.6-7-15-7-24Z" fill="url(#${id}-skin)"/>
    <path d="M11.4-27.6C13-36-3-38-7.6-30-10-25-7.6-19-4.4-16L-2.2-19.4Q-2.6-24.6 1.4-24L2.6-22.2 3.8-27.2Q8-29 11.4-27.6Z" fill="${HAIR_COLOR}"/>
    <ellipse cx="${ear.x}" cy="${ear.y}" rx="1.7" ry="2.6" fill="${scaleBrightness(skinColor, 0.9)}" stroke="${scaleBrightness(skinColor, 0.66)}" stroke-width=".4"/>
    <ellipse cx="${eye.x}" cy="${eye.y}" rx="1.5" ry=".95" fill="#FFF"/><circle cx="${eye.x + 0.6}" cy="${eye.y}" r=".85" fill="${HAIR_COLOR}"/>
    <path d="M6-25Q8.4-26 10.4-25" fill="none" stroke="${HAIR_COLOR}" stroke-width=".8" stroke-linecap="round"/>
    <path d="M8-15.8Q9.6-15 11.2-15.4" fill="none" stroke="#8C3B32" stroke-width=".8" stroke-linecap="round"/>`;
  const ponytail = `<path d="M-6-31C-14-35-17-27-15.6-20Q-14.6-14-17-9C-9-11-9.6-20-9.4-24Q-9-27-6-27Z" fill="${HAIR_COLOR}"/>`;
  return drawPart(near.shoulder, -headLean, hasPonytail ? ponytail + head : head);
}

function drawBall({ ball }: Body): string {
  const shapes = `<circle r="11.5" fill="#D9661F" stroke="#7A3410" stroke-width=".6"/>
    <path d="M-11.5 0h23M0-11.5v23M-8-8.2Q-2 0-8 8.2M8-8.2Q2 0 8 8.2" fill="none" stroke="#4A200A" stroke-width=".6"/>`;
  return drawPart(ball, 25, shapes);
}

function drawShadow({ near, far }: Body): string {
  const positions = [near.ankle.x, far.ankle.x, near.hip.x, near.shoulder.x];
  const [left, right] = [Math.min(...positions) - 16, Math.max(...positions) + 24];
  const [center, radius] = [(left + right) / 2, (right - left) / 2];
  return `<ellipse cx="${center.toFixed(2)}" rx="${radius.toFixed(2)}" ry="4.5" fill="#2B1606" opacity=".28"/>`;
}

export function drawPerson(
  body: Body,
  appearance: Appearance,
  { origin, scale }: Projection,
): string {
  const { id } = appearance;
  const farId = `${id}-far`;
  return `<g transform="translate(${origin.x} ${origin.y}) scale(${scale})">
    <defs>${drawGradients(id, appearance, 1)}${drawGradients(farId, appearance, FAR_SIDE_BRIGHTNESS)}</defs>
    ${drawShadow(body)}${drawArm(body.far, farId)}${drawLeg(body.far, farId)}${drawLeg(body.near, id)}
    ${drawHead(body, appearance)}${drawTorso(body.near, id)}${appearance.hasBall ? drawBall(body) : ''}${drawArm(body.near, id)}
  </g>`;
}
