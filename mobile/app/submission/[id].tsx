export { SubmissionScreen as default } from '@/forms/SubmissionScreen';
