import torch

from cry_training.export import fuse_layer
from cry_training.network import Layer


def test_fusing_a_residual_layer_keeps_its_output():
    torch.manual_seed(1)
    layer = Layer(8, 8, (1, 3), dilation=2, is_residual=True).eval()
    layer.normalization.running_mean.normal_()
    inputs = torch.randn(1, 8, 1, 10)
    expected = layer(inputs)

    fuse_layer(layer)

    torch.testing.assert_close(layer(inputs), expected, atol=1e-3, rtol=0)
