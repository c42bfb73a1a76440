.avatar {
  composes: avatar from '../../../components/Avatar.module.css';
  width: 2.2em;
  height: 2.2em;
}
