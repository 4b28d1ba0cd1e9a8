import {QuestionSheet} from '../question_sheet';

export default {question: QuestionSheet};
