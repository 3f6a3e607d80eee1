import {setPostLiked} from '../../src/services/api/posts';
import {seedComment, seedPost} from '../testing/postSeeding';
import type {DemoUsers} from './accounts';
import type {Demo} from './demo';
import {uploadPictures, type PictureName} from './pictureFiles';

type AccountName = keyof DemoUsers;

interface PostPlan {
  author: AccountName;
  pointName: string;
  pictures: PictureName[];
  caption: string;
  likers?: AccountName[];
  comments?: [author: AccountName, body: string][];
}

/** Oldest first. */
const POSTS: PostPlan[] = [
  {
    author: 'neighbour',
    pointName: 'Bridge Meadow',
    pictures: ['sheep.jpg'],
    caption:
      'Ewes are on the bridge side this week. Please keep the gate shut.',
    likers: ['owner'],
  },
  {
    author: 'owner',
    pointName: 'Long Meadow',
    pictures: ['bales.jpg'],
    caption: 'Last of the straw baled before the rain.',
    likers: ['editor', 'viewer'],
  },
  {
    author: 'editor',
    pointName: 'Road gate',
    pictures: ['gate.jpg'],
    caption: 'New hinge on, and the padlock is oiled.',
    comments: [
      ['owner', 'Thanks. Same code as before?'],
      ['editor', 'Yes.'],
    ],
  },
  {
    author: 'editor',
    pointName: 'Long Meadow',
    pictures: ['ploughing.mp4', 'tractor.jpg', 'wheat.jpg', 'rapeseed.jpg'],
    caption: 'Headland is dry enough to drive on again.',
    likers: ['owner'],
  },
  {
    author: 'editor',
    pointName: 'Mill Piece',
    pictures: ['flood.jpg'],
    caption:
      'Water is standing in the low corner again. The drain looks blocked.',
    likers: ['owner', 'viewer'],
    comments: [
      ['viewer', 'The barley will cope for three or four days, but no longer.'],
      ['owner', 'The jetter is booked for Thursday morning.'],
    ],
  },
];

export async function seedPosts(demo: Demo) {
  for (const plan of POSTS) {
    const author = demo[plan.author];
    const post = await seedPost(author, {
      caption: plan.caption,
      pointId: demo.getPoint(plan.pointName).id,
      mediaIds: await uploadPictures(author, plan.pictures),
    });
    for (const name of plan.likers ?? []) {
      await setPostLiked(demo[name].api, post.id, true);
    }
    for (const [name, body] of plan.comments ?? []) {
      await seedComment(demo[name], post.id, body);
    }
  }
}
